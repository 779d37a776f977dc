export async function seedSessionHistory(_uid: string): Promise<void> {}
