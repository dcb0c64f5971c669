const { once } = require('node:events');

module.exports = async function stopServerProcess() {
  const child = globalThis.serverProcess;
  if (!child.connected)
    throw new Error('The test server exited during the run');
  child.disconnect();
  await once(child, 'exit');
};
