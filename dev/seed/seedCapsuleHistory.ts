export async function seedCapsuleHistory(_uid: string): Promise<void> {}
