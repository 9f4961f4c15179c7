import Papa from 'papaparse';

/** Parses `text` with a parser that shares no code with the app. Every value is a string. */
export function parseCsv(text) {
  const { data, errors } = Papa.parse(text, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  if (errors.length > 0)
    throw new Error(`Invalid CSV at row ${errors[0].row}: ${errors[0].message}`);
  return data;
}
