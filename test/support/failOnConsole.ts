import { format } from 'node:util';

const messages: string[] = [];

console.error = console.warn = (...values) => {
  messages.push(format(...values));
};

afterEach(() => {
  if (messages.length > 0)
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
});
