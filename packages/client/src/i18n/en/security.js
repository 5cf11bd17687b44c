export const security = {
  title: 'Security',
  subtitle: 'Failed face checks and open decisions',
  tabs: {
    attempts: 'Attempts',
    locks: 'Locked faces',
    duplicates: 'Duplicates',
    webcams: 'Webcams',
    resets: 'Re-enrolment',
    idReviews: 'ID reviews',
    blocks: 'Blocked visitors',
  },
  descriptions: {
    locks: 'Five failed face checks in an hour lock a person until you unlock them.',
    duplicates:
      'These faces look like a colleague’s. Allow one only if they are two different people.',
    webcams:
      'An allowed webcam gets a more lenient liveness check. Allow only computers that you trust.',
    resets: 'An employee can enrol a new face only after you reset the old one.',
  },
  empty: {
    attempts: {
      title: 'No failed attempts',
      message: 'Spoofs and faces that don’t match appear here with their photo.',
    },
    locks: {
      title: 'Nobody is locked',
      message: 'People appear here after five failed face checks in an hour.',
    },
    duplicates: {
      title: 'No duplicates to review',
      message: 'An enrolment that looks like a colleague’s face waits here for you.',
    },
    webcams: {
      title: 'No webcams here',
      message: 'Employees can ask to use a webcam that they didn’t enrol with.',
    },
    resets: {
      title: 'No requests',
      message: 'Employees who ask to enrol their face again appear here.',
    },
  },
  outcome: 'Result',
  outcomes: {spoof: 'Spoof', mismatch: 'No match'},
  purposes: {enrol: 'Enrolment', attendance: 'Attendance', gate: 'Gate'},
  kinds: {employee: 'Employee', visitor: 'Visitor'},
  reasons: {
    presentation_attack: 'The camera seems to have been shown a photo or a screen.',
    identical_frames: 'The photos were copies of one image.',
    different_people: 'The photos didn’t all show the same person.',
    resubmitted_frames: 'These photos had been sent before.',
    mismatch: 'A live face was seen, but it doesn’t match the enrolled one.',
  },
  scores: {liveness: 'Liveness', match: 'Face match', value: '{{score}}% (needs {{min}}%)'},
  frame: 'This attempt',
  frameDeleted: 'Deleted after {{days}} days',
  portrait: 'Enrolled portrait',
  noPortrait: 'No portrait',
  newEnrolment: 'New enrolment',
  resemblance: '{{score}}% match',
  unnamedWebcam: 'Webcam',
  webcamStatuses: {pending: 'Waiting', allowed: 'Allowed', refused: 'Refused'},
  resetEmployee: 'Reset an employee’s face',
  actionFor: '{{label}}: {{name}}',
  decisions: {
    unlock: {
      label: 'Unlock',
      title: 'Unlock {{name}}?',
      message: 'They get five new tries with the face that they enrolled.',
      done: 'Unlocked',
    },
    allowDuplicate: {
      label: 'Allow',
      title: 'Allow this face for {{name}}?',
      message: 'People who look this alike may be able to mark attendance for each other.',
      done: 'Enrolment allowed',
    },
    refuseDuplicate: {
      label: 'Refuse',
      title: 'Refuse this face for {{name}}?',
      message: 'The new portrait and template are deleted, and they are asked to enrol again.',
      done: 'Enrolment refused',
    },
    allowWebcam: {
      label: 'Allow',
      title: 'Allow this webcam for {{name}}?',
      message: 'Their face checks on that computer will use the more lenient webcam setting.',
      done: 'Webcam allowed',
    },
    refuseWebcam: {
      label: 'Refuse',
      title: 'Refuse this webcam for {{name}}?',
      message:
        'Their face checks on that computer will use the strict setting, which many webcams fail.',
      done: 'Webcam refused',
    },
    reset: {
      label: 'Reset face',
      title: 'Reset the face of {{name}}?',
      message:
        'Their portrait, template and allowed webcams are deleted. They can’t mark attendance until they enrol again.',
      done: 'Face reset',
    },
    refuseReset: {
      label: 'Refuse',
      title: 'Refuse the request from {{name}}?',
      message: 'Nothing about their enrolment changes, and they are told.',
      done: 'Request refused',
    },
  },
  errors: {OWN_SECURITY_DECISION: 'This is about you, so another admin must decide it.'},
};
