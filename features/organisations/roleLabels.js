export const ROLE_LABELS = { admin: 'Admin', manager: 'Manager', technician: 'Technician', viewer: 'Viewer' };
