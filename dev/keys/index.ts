/** A key that the demo bastion accepts. It is here as text because the preview cannot read files. */
export const plainDemoKey = {
  publicKey: 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIGLMJ3grddUB+fZu8Wq5ko6V+KSiXlST4mPm4b5q8wy1 demo-plain',
  text: `-----BEGIN OPENSSH PRIVATE KEY-----
b3BlbnNzaC1rZXktdjEAAAAABG5vbmUAAAAEbm9uZQAAAAAAAAABAAAAMwAAAAtzc2gtZW
QyNTUxOQAAACBizCd4K3XVAfn2bvFquZKOlfikol5Uk+Jj5uG+avMMtQAAAJDERu/PxEbv
zwAAAAtzc2gtZWQyNTUxOQAAACBizCd4K3XVAfn2bvFquZKOlfikol5Uk+Jj5uG+avMMtQ
AAAEBWbIMhKsBXrRlYctvBdRGxeO9L8hEAtgso5lvKauHK0WLMJ3grddUB+fZu8Wq5ko6V
+KSiXlST4mPm4b5q8wy1AAAACmRlbW8tcGxhaW4BAgM=
-----END OPENSSH PRIVATE KEY-----
`,
};

/** Another that it accepts, as a file to import by hand. The path starts at the repository's root. */
export const encryptedDemoKey = {
  publicKey: 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAID7JUGpszSZgwQOQHVtFZrEVKfmk6w8a7VK/RCiz3kG5 demo-encrypted',
  path: 'dev/keys/id_ed25519',
  passphrase: 'tulip 42',
};
