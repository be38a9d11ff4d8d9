import { hash, randomBytes } from 'node:crypto';

export const generateToken = () => randomBytes(32).toString('base64url');

export const hashSecret = text => hash('sha256', text, 'buffer');
