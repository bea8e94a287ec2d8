// React Native's URL class neither validates an address nor reads an IPv6
// host, so this module accepts a narrow syntax that HTTP clients agree on.
import ipaddr from 'ipaddr.js';

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:.]+\])(?::(\d{1,5}))?(\/[^?#\\\t\r\n]*)?$/i;
const CREDENTIALS_PATTERN = /^(https?:\/\/)?[^/]*@/i;
// A resolver reads such a host as an IPv4 address: 134744072 is 8.8.8.8.
const NUMERIC_HOST_PATTERN = /(^|\.)(\d+|0x[a-f\d]*)$/;
const LOCAL_IP_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal'];
const MAX_PORT = 65535;

const removeBrackets = host => host.replace(/^\[|\]$/g, '');

function isValidHost(host) {
  if (host.startsWith('[')) {
    return ipaddr.IPv6.isValid(removeBrackets(host));
  }
  return (
    !NUMERIC_HOST_PATTERN.test(host) || ipaddr.IPv4.isValidFourPartDecimal(host)
  );
}

/** Local names are those that iOS allows without TLS: no dot, or `.local`. */
function isLocalHost(host) {
  const ipAddress = removeBrackets(host);
  return ipaddr.isValid(ipAddress)
    ? LOCAL_IP_RANGES.includes(ipaddr.process(ipAddress).range())
    : !host.includes('.') || host.endsWith('.local');
}

function parseTransferAddress(address) {
  const match = ADDRESS_PATTERN.exec(address.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'http', hostText, port, path = ''] = match;
  const host = hostText.toLowerCase();
  const isValidPort = !port || (Number(port) >= 1 && Number(port) <= MAX_PORT);
  return isValidHost(host) && isValidPort
    ? { scheme: scheme.toLowerCase(), host, port, path }
    : null;
}

/** Returns the message for an address that must not be used, or null. */
export function findTransferAddressError(address) {
  if (address.trim() === '') {
    return 'Enter the address of the computer';
  }
  if (CREDENTIALS_PATTERN.test(address.trim())) {
    return 'Leave the user name and password out of the address';
  }
  const parts = parseTransferAddress(address);
  if (!parts) {
    return 'Enter an address such as 192.168.1.20:8080/pat';
  }
  return parts.scheme === 'http' && !isLocalHost(parts.host)
    ? 'An address outside your local network must start with https://'
    : null;
}

/** Returns the URL of the directory at a valid `address`, ending in a slash. */
export function buildDirectoryUrl(address) {
  const { scheme, host, port, path } = parseTransferAddress(address);
  // A pasted path may be encoded already.
  const encodedPath = encodeURI(path).replace(/%25([a-f\d]{2})/gi, '%$1');
  const url = `${scheme}://${host}${port ? `:${port}` : ''}${encodedPath}`;
  return url.endsWith('/') ? url : `${url}/`;
}
