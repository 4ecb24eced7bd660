/** What the generated projects of one variant must contain. */
export interface VariantExpectations {
  applicationId: string;
  schemes: string[];
  quickActionUrls: string[];
  isInternetBlocked: boolean;
}
