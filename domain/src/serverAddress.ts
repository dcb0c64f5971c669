/** Whether traffic to `hostname`, as `URL` normalises it, stays on the machine and so needs no TLS. */
export function isLoopbackHost(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/.test(hostname);
}
