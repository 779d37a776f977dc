export async function seedPracticeHistory(_uid: string): Promise<void> {}
