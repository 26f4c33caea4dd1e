export const DEMO_EMAIL = 'office@northfield.example';
