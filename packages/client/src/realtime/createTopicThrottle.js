export const TOPIC_THROTTLE_MS = 1000;

/**
 * Calls `onFlush(topics)` at once, then at most once per TOPIC_THROTTLE_MS with the topics added
 * meanwhile, so that a burst of check-ins causes one refetch.
 */
export function createTopicThrottle(onFlush) {
  const pendingTopics = new Set();
  let timer = null;

  function flush() {
    timer = null;
    if (pendingTopics.size === 0) return;
    const topics = Array.from(pendingTopics);
    pendingTopics.clear();
    timer = setTimeout(flush, TOPIC_THROTTLE_MS);
    onFlush(topics);
  }

  return {
    add(topics) {
      topics.forEach(topic => pendingTopics.add(topic));
      if (timer === null) flush();
    },
    cancel: () => clearTimeout(timer),
  };
}
