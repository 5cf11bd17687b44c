/** The client's `queueStorage` service, in memory. */
export function createMemoryQueueStorage() {
  const itemsById = new Map();
  return {
    listItems: async () => [...itemsById.values()],
    saveItem: async item => void itemsById.set(item.id, item),
    removeItem: async itemId => void itemsById.delete(itemId),
  };
}
