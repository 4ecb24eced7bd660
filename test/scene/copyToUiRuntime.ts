import { createContext, runInContext } from 'node:vm';

interface CompiledWorklet {
  __closure?: unknown[];
  __initData?: { code: string };
  name: string;
}

function isPlainData(value: unknown): value is object {
  return Array.isArray(value) || (value as object | null)?.constructor === Object;
}

/**
 * Rebuilds `value` as a phone's UI runtime does: a worklet from its compiled string in a new global
 * scope, and what it captures as frozen copies. Throws for a function that is not a worklet.
 */
export function copyToUiRuntime<Value>(value: Value): Value {
  const context = createContext({});
  const copies = new Map<unknown, unknown>();

  function copyWorklet(worklet: CompiledWorklet): unknown {
    if (!worklet.__initData) throw new Error(`${worklet.name} is not a worklet.`);
    const __closure = (worklet.__closure ?? []).map((captured) => {
      if (captured === undefined) throw new Error(`${worklet.name} captured an undefined value.`);
      return copyValue(captured);
    });
    return runInContext(worklet.__initData.code, context).bind({ __closure });
  }

  function copyData(data: object): unknown {
    const entries = Object.entries(data).map(([key, item]) => [key, copyValue(item)]);
    const copy = Array.isArray(data)
      ? entries.map(([, item]) => item)
      : Object.fromEntries(entries);
    return Object.freeze(copy);
  }

  function copyValue(original: unknown): unknown {
    if (!copies.has(original)) {
      if (typeof original === 'function') copies.set(original, copyWorklet(original));
      else if (isPlainData(original)) copies.set(original, copyData(original));
      else return original;
    }
    return copies.get(original);
  }

  return copyValue(value) as Value;
}
