-- True once the user has entered a code that was mailed to the address.
ALTER TABLE users ADD COLUMN email_confirmed boolean NOT NULL DEFAULT false;
