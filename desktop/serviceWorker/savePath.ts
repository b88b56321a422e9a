export const SAVE_PATH = '/save';
