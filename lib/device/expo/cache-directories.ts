export const PICKER_CACHE_DIRECTORY = "ImagePicker";

/** Where Expo's picker, manipulator and recorder (Android, iOS) write inside `Paths.cache`. */
export const MEDIA_CACHE_DIRECTORIES = [
  PICKER_CACHE_DIRECTORY,
  "ImageManipulator",
  "Audio",
  "ExpoAudio",
];
