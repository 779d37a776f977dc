export interface PublishResult {
  rowPath: string;
  isChanged: boolean;
}
