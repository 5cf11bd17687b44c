import {createStore, del, set, values} from 'idb-keyval';

// One record per item, so that two tabs never overwrite each other's changes.
const store = createStore('portico', 'queue');

async function listItems() {
  const records = await values(store);
  return records.map(({photo, ...item}) => ({
    ...item,
    photo: photo && new Blob([photo], {type: 'image/jpeg'}),
  }));
}

// Safari's private windows cannot store a Blob in IndexedDB.
async function saveItem({photo, ...item}) {
  await set(item.id, {...item, photo: photo && (await photo.arrayBuffer())}, store);
}

export const queueStorage = {listItems, saveItem, removeItem: itemId => del(itemId, store)};
