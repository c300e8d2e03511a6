import fs from 'node:fs';
import nodePath from 'node:path';

import ts from 'typescript';

export interface ModuleShape {
  /** Signatures such as `async(string[], { path: string }, number?)`, by function name. `?` marks a nullable argument. */
  functions: Record<string, string>;
  eventNames: string[];
}

const PROJECT_DIRECTORY = nodePath.resolve(__dirname, '../..');

export function listProjectFiles(directoryName: string, namePattern: RegExp): string[] {
  const directory = nodePath.resolve(PROJECT_DIRECTORY, directoryName);
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => namePattern.test(relativePath))
    .map((relativePath) => nodePath.join(directory, relativePath));
}

function formatSignature(isAsync: boolean, parameterTypes: string[]): string {
  return `${isAsync ? 'async' : 'sync'}(${parameterTypes.join(', ')})`;
}

function formatRecord(fields: [name: string, type: string][]): string {
  return `{ ${fields
    .map((field) => field.join(': '))
    .sort()
    .join(', ')} }`;
}

const KOTLIN_FUNCTION = /\b(Async)?Function(?:<[^(]*>)?\("(\w+)"\)\s*(?:Coroutine\s*)?\{(?:([\w\s:<>,?.]*?)->)?/g;
const KOTLIN_RECORD = /^class (\w+) : Record \{$(.*?)^\}/gms;
/** Matches `name: Type` and `name: Type<Arguments>`, each with an optional `?`. */
const KOTLIN_DECLARATION = /(\w+): (\w+(?:<[^:]*>)?)(\??)/g;

/** `recordBodies` has the source of each Record class of the module, by class name. */
function formatKotlinType(type: string, recordBodies: Map<string, string>): string {
  if (type === 'String' || type === 'Boolean') return type.toLowerCase();
  if (type === 'ByteArray') return 'bytes';
  if (/^(Int|Long|Double|Float)$/.test(type)) return 'number';
  if (type.startsWith('Map<')) return 'map';
  // BooleanArray is absent on purpose: Expo reads its elements as numbers, which throws.
  const elementType = (type.match(/^List<(.+)>$/) ?? type.match(/^(Int|Long|Double|Float)Array$/))?.[1];
  if (elementType) return `${formatKotlinType(elementType, recordBodies)}[]`;
  const recordBody = recordBodies.get(type);
  if (!recordBody) return type;
  const fields = (recordBody.match(/@Field.*/g) ?? []).flatMap((line) => [...line.matchAll(KOTLIN_DECLARATION)]);
  return formatRecord(fields.map(([, name, fieldType]) => [name, formatKotlinType(fieldType, recordBodies)]));
}

function readRecordBodies(directory: string): Map<string, string> {
  const sources = listProjectFiles(directory, /\.kt$/).map((path) => fs.readFileSync(path, 'utf8'));
  return new Map([...sources.join('\n').matchAll(KOTLIN_RECORD)].map(([, className, body]) => [className, body]));
}

function formatKotlinParameters(parameterList: string, recordBodies: Map<string, string>): string[] {
  return [...parameterList.matchAll(KOTLIN_DECLARATION)]
    .filter(([, , type]) => type !== 'Promise')
    .map(([, , type, nullability]) => formatKotlinType(type, recordBodies) + nullability);
}

/** Reads the ModuleDefinition of each Expo module in modules/, by module name. */
export function readKotlinModules(): Record<string, ModuleShape> {
  const modules: Record<string, ModuleShape> = {};
  for (const sourcePath of listProjectFiles('modules', /src\/main\/.*Module\.kt$/)) {
    const source = fs.readFileSync(sourcePath, 'utf8');
    const recordBodies = readRecordBodies(nodePath.dirname(sourcePath));
    const functions = [...source.matchAll(KOTLIN_FUNCTION)].map(([, asyncPrefix, name, parameterList = '']) => [
      name,
      formatSignature(Boolean(asyncPrefix), formatKotlinParameters(parameterList, recordBodies)),
    ]);
    const eventList = source.match(/\bEvents\(([^)]*)\)/)?.[1] ?? '';
    modules[source.match(/\bName\("(\w+)"\)/)![1]] = {
      functions: Object.fromEntries(functions),
      eventNames: (eventList.match(/\w+/g) ?? []).sort(),
    };
  }
  return modules;
}

function formatTypeScriptType(checker: ts.TypeChecker, type: ts.Type): string {
  if (checker.isTypeAssignableTo(type, checker.getStringType())) return 'string';
  if (checker.isTypeAssignableTo(type, checker.getNumberType())) return 'number';
  if (checker.isTypeAssignableTo(type, checker.getBooleanType())) return 'boolean';
  if (type.symbol?.name === 'Uint8Array') return 'bytes';
  if (checker.isArrayLikeType(type)) return `${formatTypeScriptType(checker, type.getNumberIndexType()!)}[]`;
  if (type.getStringIndexType()) return 'map';
  return formatRecord(
    type
      .getProperties()
      .map((property) => [
        property.name,
        formatTypeScriptType(checker, checker.getTypeOfSymbol(property).getNonNullableType()),
      ]),
  );
}

function describeModuleClass(checker: ts.TypeChecker, declaration: ts.ClassDeclaration): ModuleShape {
  const functions = declaration.members.filter(ts.isMethodDeclaration).map((method) => {
    const parameterTypes = method.parameters.map((parameter) => {
      const type = checker.getTypeAtLocation(parameter);
      const nonNullableType = type.getNonNullableType();
      return formatTypeScriptType(checker, nonNullableType) + (nonNullableType === type ? '' : '?');
    });
    const isAsync = checker.getTypeAtLocation(method.type!).symbol?.name === 'Promise';
    return [method.name.getText(), formatSignature(isAsync, parameterTypes)];
  });
  const eventMap = declaration.heritageClauses?.[0].types[0].typeArguments?.[0];
  const eventNames = eventMap
    ? checker
        .getTypeAtLocation(eventMap)
        .getProperties()
        .map(({ name }) => name)
    : [];
  return { functions: Object.fromEntries(functions), eventNames: eventNames.sort() };
}

/** Reads the `declare class` behind each requireNativeModule call in platform/, by module name. */
export function readTypeScriptModules(): Record<string, ModuleShape> {
  const adapterPaths = listProjectFiles('platform', /(?<!\.test)\.tsx?$/).filter((path) =>
    fs.readFileSync(path, 'utf8').includes('requireNativeModule<'),
  );
  const configPath = nodePath.join(PROJECT_DIRECTORY, 'tsconfig.json');
  const { config } = ts.readConfigFile(configPath, ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_DIRECTORY);
  const program = ts.createProgram(adapterPaths, { ...options, types: [] });
  const modules: Record<string, ModuleShape> = {};
  for (const adapterPath of adapterPaths) {
    const sourceFile = program.getSourceFile(adapterPath)!;
    for (const [, className, moduleName] of sourceFile.text.matchAll(/requireNativeModule<(\w+)>\('(\w+)'\)/g)) {
      const declaration = sourceFile.statements
        .filter(ts.isClassDeclaration)
        .find(({ name }) => name?.text === className);
      modules[moduleName] = describeModuleClass(program.getTypeChecker(), declaration!);
    }
  }
  return modules;
}
