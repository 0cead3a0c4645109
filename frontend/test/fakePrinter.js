/** Records each document in `documents`. */
export function createFakePrinter() {
  const documents = [];
  return {
    documents,
    async sharePdf(document) {
      documents.push(document);
    },
  };
}
