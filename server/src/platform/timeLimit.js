import vm from "node:vm";

const context = vm.createContext();
const script = new vm.Script("task()");

/** Runs synchronous `task`, and throws if it takes too long, even inside a regular expression. */
export const withinMs = (timeout, task) => {
  context.task = task;
  return script.runInContext(context, { timeout });
};
