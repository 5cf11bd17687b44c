/** Calls `hookName` on each feature that defines it, in order, and merges the returned objects. */
export async function runFeatureHooks(context, hookName, ...hookArguments) {
  const mergedResult = {};
  for (const feature of context.features) {
    Object.assign(mergedResult, await feature[hookName]?.(context, ...hookArguments));
  }
  return mergedResult;
}
