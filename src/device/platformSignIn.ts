export interface PlatformSignIn {}
