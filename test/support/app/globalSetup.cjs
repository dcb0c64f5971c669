const { fork } = require('node:child_process');

/** Starts one real server for the whole Jest run, and passes its addresses to the workers. */
module.exports = async function startServerProcess() {
  const child = fork(require.resolve('./serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const { serverUrl, controlUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`The test server exited with code ${exitCode}`)),
    );
  });
  process.env.TEST_SERVER_URL = serverUrl;
  process.env.TEST_CONTROL_URL = controlUrl;
  globalThis.serverProcess = child;
};
