const { v2: webdav } = require('webdav-server');

/**
 * Returns an HTTP request handler that serves `directory` over WebDAV at the
 * URL path `basePath`. It ignores credentials.
 */
function createReceiver({ directory, basePath }) {
  const userManager = new webdav.SimpleUserManager();
  const server = new webdav.WebDAVServer({
    httpAuthentication: {
      askForAuthentication: () => ({}),
      getUser: (context, callback) =>
        userManager.getDefaultUser(user => callback(null, user)),
    },
  });
  server.setFileSystemSync(basePath, new webdav.PhysicalFileSystem(directory));
  return (request, response) => server.executeRequest(request, response);
}

module.exports = { createReceiver };
