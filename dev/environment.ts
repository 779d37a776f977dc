export const PROJECT_ID = 'demo-sotto';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_BASE_PORT = 5100;

export const FIREBASE_OPTIONS = {projectId: PROJECT_ID, apiKey: 'demo-api-key'};

export interface Ports {
  preview: number;
  auth: number;
  firestore: number;
  firestoreWebsocket: number;
  functions: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
  smtp: number;
  sink: number;
}

export function getPorts(basePort: number): Ports {
  return {
    preview: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    firestoreWebsocket: basePort + 3,
    functions: basePort + 4,
    hub: basePort + 5,
    logging: basePort + 6,
    eventarc: basePort + 7,
    tasks: basePort + 8,
    smtp: basePort + 9,
    sink: basePort + 10,
  };
}

export function getFunctionsUrl(host: string, ports: Ports): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
}
