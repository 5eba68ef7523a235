// SCAFFOLD
export type CameraAdapter = object;
