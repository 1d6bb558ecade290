export type FileDevice = object;
