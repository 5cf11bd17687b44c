/** The simulated cameras. The camera mocks read it, and each test starts from the defaults. */
export const cameraState = {};

function resetCameraState() {
  Object.assign(cameraState, {
    devices: [
      {id: 'front', position: 'front'},
      {id: 'back', position: 'back'},
    ],
    // The props of the mounted, active Camera.
    activeCamera: null,
    // The size and quality of each saved photo.
    savedPhotos: [],
  });
}

resetCameraState();
beforeEach(resetCameraState);
