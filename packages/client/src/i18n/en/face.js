export const face = {
  title: 'Face enrolment',
  consent: {
    title: 'Check in with your face',
    outdatedTitle: 'We’ve updated how face checks work',
    message: 'Before the camera opens, here is what happens to your face data.',
    purpose: {
      title: 'What it’s for',
      employee:
        'To confirm that it’s you when you mark attendance at {{organisation}}, and that nobody else there has enrolled your face.',
      visitor: 'To match you to your ID and confirm that it’s you at the gate.',
    },
    storage: {
      title: 'What is stored',
      employee:
        'One portrait and a numeric template of your face, both encrypted. Admins and your approvers can see the portrait.',
      visitor:
        'One portrait and a numeric template of your face, both encrypted. The organisations you book a visit with can see the portrait.',
    },
    retention: {
      title: 'For how long',
      employee:
        'Until you withdraw or leave. Photos of a passed check are never kept. One photo of a failed check is kept for {{days}} days for admins to review.',
      visitor:
        'Until you withdraw, or after 12 months without a visit. Photos of a passed check are never kept. One photo of a failed check is kept for {{days}} days for admins to review.',
    },
    withdrawal: {
      title: 'It’s your choice',
      employee:
        'Withdraw at any time in Settings. Without face checks you keep the rest of the app, and an admin records your times.',
      visitor:
        'Withdraw at any time in Settings. Without face checks, staff review your ID and check you in by hand.',
    },
    agree: 'I agree',
    decline: 'Continue without face checks',
  },
  getReady: {
    title: 'Get ready',
    message:
      'It takes a few seconds. The photos are taken automatically, so there is nothing to press.',
    light: {
      title: 'Find even light',
      message: 'Face a window or a lamp, with no bright light behind you.',
    },
    uncover: {
      title: 'Show your whole face',
      message: 'Take off sunglasses or a mask. Everyday glasses are fine.',
    },
    alone: {
      title: 'Look straight ahead',
      message: 'Keep the camera at eye level, with only you in view.',
    },
    start: 'Start face scan',
    replaceWarning:
      'This replaces your enrolled face. Your ID is checked again and your upcoming visits need approval again.',
  },
  capture: {
    preview: 'Camera preview',
    progress: 'Capture progress',
    encrypted: 'Your face data is encrypted',
    camera: 'Camera',
    chooseCamera: 'Choose a camera',
    cameraNumber: 'Camera {{number}}',
    step: '{{stepNumber}} of {{stepCount}}',
    takingPhoto: 'Taking photo {{number}} of {{total}}',
    starting: {title: 'Starting the camera', message: 'Allow camera access if you’re asked'},
    paused: {title: 'Camera paused', message: 'It starts again when you come back'},
    holdStill: {title: 'Hold still', message: 'Look straight at the camera'},
    verifying: {title: 'Checking', message: 'This takes a moment'},
    hints: {
      no_face: {title: 'Look at the camera', message: 'Fit your face inside the oval'},
      several_faces: {title: 'One person at a time', message: 'Ask others to step out of view'},
      too_far: {title: 'Move closer', message: 'Fill the oval with your face'},
      too_near: {title: 'Move back a little', message: 'Your whole face should fit the oval'},
      off_centre: {title: 'Centre your face', message: 'Move to the middle of the oval'},
      too_dark: {title: 'Find more light', message: 'Face a window or a lamp'},
      too_bright: {title: 'Too much light', message: 'Turn away from direct light'},
    },
    checks: {light: 'Light', distance: 'Distance', oneFace: 'One face'},
    checkStatuses: {
      pending: '{{label}}: waiting',
      passed: '{{label}}: good',
      failed: '{{label}}: needs attention',
    },
  },
  qualityIssues: {
    no_face: {
      title: 'No face found',
      message: 'Keep your face inside the oval until all three photos are taken.',
    },
    several_faces: {title: 'More than one face', message: 'Make sure that only you are in view.'},
    too_far: {title: 'Too far away', message: 'Move closer, so that your face fills the oval.'},
    too_near: {title: 'Too close', message: 'Move back, so that your whole face fits the oval.'},
    off_centre: {title: 'Face not centred', message: 'Keep your face in the middle of the oval.'},
    turned_away: {title: 'Face turned away', message: 'Look straight at the camera.'},
    too_dark: {title: 'Too dark', message: 'Face a window or turn on a light.'},
    too_bright: {title: 'Too bright', message: 'Move out of direct sunlight or glare.'},
    blurred: {title: 'The photos were blurred', message: 'Wipe the lens and hold still.'},
    uncertain: {
      title: 'We couldn’t be sure',
      message: 'Move to more even light and look straight at the camera.',
    },
  },
  failureTitles: {
    default: 'That didn’t work',
    CAMERA_BUSY: 'The camera is in use',
    CAMERA_DENIED: 'Allow camera access',
    CAMERA_FAILED: 'The camera didn’t start',
    CAMERA_INSECURE: 'This connection isn’t secure',
    CAMERA_MISSING: 'No camera found',
    CONSENT_REQUIRED: 'Your consent is needed',
    ENROLMENT_HELD: 'Waiting for an admin',
    FACE_LOCKED: 'Face check locked',
    FACE_MISMATCH: 'Face not recognised',
    FACE_NOT_ENROLLED: 'Enrol your face first',
    FACE_TIMEOUT: 'We couldn’t see your face',
    SPOOF_DETECTED: 'Spoof detected',
  },
  offline: 'Your face is checked on the server, so this needs a connection.',
  timeout: {
    title: 'This is taking too long',
    message: 'There was no answer in time. It’s safe to try again: nothing is recorded twice.',
  },
  enrolmentTries: {
    remaining_one: '1 try left today',
    remaining_other: '{{count}} tries left today',
    exhausted: 'That was your last try for today.',
  },
  checkTries: {
    remaining_one: '1 try left before your face check is locked',
    remaining_other: '{{count}} tries left before your face check is locked',
    exhausted: 'Your face check is now locked. An admin has been told and can unlock it.',
  },
  outcomes: {
    enrolled: {
      title: 'Face enrolled',
      employee: 'You can now mark attendance with a look at the camera.',
      visitor: 'The gate will recognise you when you arrive.',
      live: {title: 'Live photos confirmed', message: 'All three passed the check'},
      stored: {title: 'Stored encrypted', message: 'You can withdraw in Settings'},
    },
    held: {
      title: 'Waiting for an admin',
      message:
        'Your face looks like one that is already enrolled here, so an admin will take a look. We’ll let you know.',
    },
    declined: {
      title: 'You’re all set without face checks',
      employee:
        'We’ve told your admins, who will record your times. You can change your mind in Settings.',
      visitor:
        'Staff will review your ID and check you in by hand. You can change your mind in Settings.',
    },
    limitReached: {
      title: 'No tries left today',
      message: 'You’ve used all {{max}} tries. You can try again from {{time}}.',
    },
    resetRequired: {
      title: 'An admin needs to allow this',
      message: 'To keep attendance safe, you can enrol again only after an admin resets your face.',
    },
    resetRequested: {
      title: 'Request sent',
      message: 'We’ll let you know when an admin has reset your face.',
    },
  },
  requestReset: 'Ask to enrol again',
  webcam: {
    unknown: {
      title: 'This isn’t the device you enrolled with',
      message: 'Checks are stricter here until an admin allows this webcam.',
    },
    pending: {
      title: 'Waiting for an admin',
      message: 'We’ll let you know when this webcam is allowed.',
    },
    allowed: {
      title: 'This webcam is allowed',
      message: 'An admin allowed it for your face checks.',
    },
    refused: {
      title: 'This webcam wasn’t allowed',
      message: 'Use your phone or the device you enrolled with.',
    },
    request: 'Ask an admin',
  },
  settings: {
    title: 'Face and consent',
    statuses: {
      enrolled: {label: 'Face enrolled', message: 'Enrolled on {{date}}'},
      held: {label: 'Waiting for an admin', message: 'An admin is reviewing your enrolment.'},
      locked: {label: 'Locked', message: 'An admin has been told and can unlock it.'},
      none: {label: 'Not enrolled', message: 'Enrol to check in with a look at the camera.'},
    },
    consent: 'Consent',
    consentStatuses: {
      none: 'Not given',
      granted: 'Given on {{date}}',
      outdated: 'Needs renewing',
      declined: 'Declined on {{date}}',
      withdrawn: 'Withdrawn on {{date}}',
    },
    terms: 'Your face data',
    enrol: 'Enrol your face',
    enrolAgain: 'Enrol again',
    renewConsent: 'Review and agree',
    withdraw: {
      action: 'Withdraw consent',
      title: 'Withdraw your consent?',
      employee:
        'Your portrait and face template are deleted now. An admin will record your times, and must allow it if you want to enrol again.',
      visitor:
        'Your portrait and face template are deleted now. Your ID is checked again and your upcoming visits need approval again.',
      confirm: 'Withdraw and delete',
      done: 'Consent withdrawn',
    },
  },
  errors: {
    CAMERA_BUSY: 'Close the other app that is using the camera, then try again.',
    CAMERA_DENIED:
      'Portico can’t use your camera. Allow it in this site’s settings, next to the address bar, then try again.',
    CAMERA_FAILED: 'Something stopped the camera from working. Try again.',
    CAMERA_INSECURE:
      'Browsers allow the camera only on an https address. Ask your admin for the secure link.',
    CAMERA_MISSING: 'Connect a camera, or use a device that has one.',
    CONSENT_REQUIRED: 'Agree to face checks in Settings first.',
    CONSENT_VERSION_OUTDATED: 'The terms have changed. Update or reload Portico to read them.',
    ENROLMENT_HELD: 'An admin is reviewing your enrolment. We’ll let you know.',
    ENROLMENT_LIMIT_REACHED: 'You’ve used all of today’s tries. Try again tomorrow.',
    FACE_LOCKED:
      'There were too many failed face checks. An admin has been told and can unlock it.',
    FACE_MISMATCH: 'This doesn’t match the face enrolled for this account.',
    FACE_NOT_ENROLLED: 'No face is enrolled for this account yet.',
    FACE_RESET_REQUIRED: 'You can enrol again only after an admin resets your face.',
    FACE_TEMPLATE_CHANGED: 'The enrolled face changed during the check. Try again.',
    FACE_TIMEOUT:
      'Find even light, uncover the lens and hold still with your face inside the oval.',
    POOR_QUALITY: 'The photos weren’t clear enough. Try again in even light.',
    SPOOF_DETECTED:
      'That looked like a photo or a screen. Look at the camera yourself, in even light.',
    WEBCAM_REQUEST_LIMIT_REACHED: 'Wait for an admin to answer your other webcam requests.',
  },
};
