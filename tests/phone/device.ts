/** The fake phone's parts, for a test to set up and to look at. Each test gets a new phone. */
export { addressBook } from './fakes/contacts';
export { CACHE, disk, DOCUMENTS, filesIn, putFile } from './fakes/fileSystem';
export { motor } from './fakes/haptics';
export { camera, imageIn, JPEG_START } from './fakes/images';
export { links } from './fakes/linking';
export { locale } from './fakes/localization';
export { isAndroid } from './fakes/nativeModule';
export { deliverNotifications, notificationCentre } from './fakes/notifications';
export { appIcon } from './fakes/quickActions';
export { shareSheet } from './fakes/sharing';
export { recogniser } from './fakes/speech';
export { sqlite } from './fakes/sqlite';
export { system } from './fakes/system';
export { lockScreen } from './fakes/widgets';
export { zipper } from './fakes/zipArchive';
