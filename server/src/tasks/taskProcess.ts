// The entry point of a TaskPool's processes. Its argument is the URL of the module with the tasks.

const [moduleUrl] = process.argv.slice(2);
if (!moduleUrl) throw new Error('Usage: taskProcess <module URL>');

// Node reports a failed `process.send` here. The parent has died, so no result has a receiver.
process.on('error', () => process.exit(1));

await import(moduleUrl);
