/** Fixed, so that a preview which trusted the demo bastion still does after a restart. It guards nothing. */
export const DEMO_HOST_KEY = `-----BEGIN OPENSSH PRIVATE KEY-----
b3BlbnNzaC1rZXktdjEAAAAABG5vbmUAAAAEbm9uZQAAAAAAAAABAAAAMwAAAAtzc2gtZW
QyNTUxOQAAACD53ETgT/BCghTBKmtOWp2ydGjjh+peVdC4kxwIpfnEVgAAAJBazL3aWsy9
2gAAAAtzc2gtZWQyNTUxOQAAACD53ETgT/BCghTBKmtOWp2ydGjjh+peVdC4kxwIpfnEVg
AAAECRYG1Ri/Zm8BGCfTNEqsP3odKCDxINZHYo+B+kRcE6dPncROBP8EKCFMEqa05anbJ0
aOOH6l5V0LiTHAil+cRWAAAADGRlbW8tYmFzdGlvbgE=
-----END OPENSSH PRIVATE KEY-----
`;

export const DEMO_FINGERPRINT = 'SHA256:cl9w1Km6Ot7D+ngcuWHFjMIJ3+GUGTsKzOFqOBdOukg';
