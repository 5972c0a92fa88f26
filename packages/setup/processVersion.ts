// The Access reader's stream library reads `process.version` as it loads, and only Node has one.
if (process.version === undefined) Object.assign(process, { version: '' });
