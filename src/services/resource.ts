/** A value that is loaded on demand and then kept. A failed load can be repeated. */
export interface Resource<Value> {
  getLoadedValue(): Value | undefined;
  load(): Promise<Value>;
}

export function createResource<Value>(
  readValue: () => Promise<Value>,
): Resource<Value> {
  let loadedValue: Value | undefined;
  let request: Promise<Value> | undefined;

  async function readAndKeepValue(): Promise<Value> {
    try {
      loadedValue = await readValue();
      return loadedValue;
    } catch (error) {
      request = undefined;
      throw error;
    }
  }

  return {
    getLoadedValue: () => loadedValue,
    load: () => (request ??= readAndKeepValue()),
  };
}
