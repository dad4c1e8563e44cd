type FormValue = Blob | string;

/** The generated types describe a file as a string. */
type SchemaValue<Value> = Value extends Blob ? string : Value extends Blob[] ? string[] : Value;

interface MultipartOptions<Fields> {
  body: { [Name in keyof Fields]: SchemaValue<Fields[Name]> };
  bodySerializer: () => FormData;
}

/** Spread into a call's options to send `fields` as multipart. A list repeats its field's name. */
export function createMultipartOptions<Fields extends Record<string, FormValue | FormValue[]>>(
  fields: Fields
): MultipartOptions<Fields> {
  const formData = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of Array.isArray(values) ? values : [values]) formData.append(name, value);
  }
  return { body: fields as MultipartOptions<Fields>['body'], bodySerializer: () => formData };
}
