import BlobUtil from 'react-native-blob-util';
import {storage} from './storage.js';

const KEY_PREFIX = 'portico.queue.';

// The system can clear the cache directory, where the picker leaves a photo. The path is not
// stored, because iOS moves the documents directory when the app is updated.
const getPhotoPath = itemId => `${BlobUtil.fs.dirs.DocumentDir}/queued-photo-${itemId}.jpg`;

function parseItem(text) {
  const item = JSON.parse(text);
  return {...item, photo: item.photo && {...item.photo, uri: `file://${getPhotoPath(item.id)}`}};
}

async function listItems() {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  const texts = Object.values(await storage.getMany(keys));
  return texts.filter(Boolean).map(parseItem);
}

async function saveItem(item) {
  const photoPath = getPhotoPath(item.id);
  if (item.photo && !(await BlobUtil.fs.exists(photoPath))) {
    await BlobUtil.fs.cp(item.photo.uri.replace('file://', ''), photoPath);
  }
  await storage.setItem(KEY_PREFIX + item.id, JSON.stringify(item));
}

async function removeItem(itemId) {
  const photoPath = getPhotoPath(itemId);
  await storage.removeItem(KEY_PREFIX + itemId);
  if (await BlobUtil.fs.exists(photoPath)) await BlobUtil.fs.unlink(photoPath);
}

export const queueStorage = {listItems, saveItem, removeItem};
