/** The content of a document, which can be drawn as a PDF, a photo of paper or a screenshot. */
export interface SampleDocument {
  issuer: string;
  title: string;
  color: string;
  /** Label and value. The last row is emphasised. */
  rows: [string, string][];
  /** Heading and paragraph. In a PDF the first follows the rows, and each other has a page of its own. */
  sections?: [string, string][];
}
