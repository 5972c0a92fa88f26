export { SshTunnel } from './sshTunnel';
