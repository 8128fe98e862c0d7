// A phone's browser offers its camera in the file chooser.
export const CameraView = null;
export const useCameraPermissions = null;
