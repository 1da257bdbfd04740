import { createTransport } from 'nodemailer';
import { createFakeServer } from './server.ts';

const { HOST, PORT, SMTP_URL, MAIL_FROM, CORS_ORIGINS = '' } = process.env;

const mail = createTransport(SMTP_URL);
const server = await createFakeServer(
  (to, code) => mail.sendMail({ from: MAIL_FROM, to, subject: 'Sulear (fake server)', text: code }),
  CORS_ORIGINS.split(',').map(origin => origin.trim()),
);
await server.listen({ host: HOST, port: Number(PORT) });
