"""Sign-up, sign-in, sessions and password reset."""
