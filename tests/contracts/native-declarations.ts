import fs from 'node:fs';
import nodePath from 'node:path';

import ts from 'typescript';

/** How a value crosses the bridge. */
type BridgeType = 'string' | 'number' | 'boolean' | 'array' | 'bytes' | 'object';

export interface ModuleShape {
  /** Signatures such as `async(string, number?)`, by function name. `?` marks a nullable argument. */
  functions: Record<string, string>;
  eventNames: string[];
}

const PROJECT_DIRECTORY = nodePath.resolve(__dirname, '../..');

export function listProjectFiles(directoryName: string, namePattern: RegExp): string[] {
  const directory = nodePath.join(PROJECT_DIRECTORY, directoryName);
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => namePattern.test(relativePath))
    .map((relativePath) => nodePath.join(directory, relativePath));
}

function formatSignature(isAsync: boolean, parameterTypes: string[]): string {
  return `${isAsync ? 'async' : 'sync'}(${parameterTypes.join(', ')})`;
}

function classifyKotlinType(typeName: string): BridgeType {
  if (typeName === 'String') return 'string';
  if (typeName === 'Boolean') return 'boolean';
  if (typeName === 'ByteArray') return 'bytes';
  if (/^(Int|Long|Double|Float)$/.test(typeName)) return 'number';
  return /^List$|Array$/.test(typeName) ? 'array' : 'object';
}

const KOTLIN_FUNCTION = /\b(Async)?Function(?:<[^(]*>)?\("(\w+)"\)\s*(?:Coroutine\s*)?\{(?:([\w\s:<>,?.]*?)->)?/g;

function parseKotlinParameters(parameterList = ''): string[] {
  const withoutTypeArguments = parameterList.replace(/<[^:]*>/g, '');
  return [...withoutTypeArguments.matchAll(/:\s*(\w+)(\??)/g)]
    .filter(([, typeName]) => typeName !== 'Promise')
    .map(([, typeName, nullability]) => classifyKotlinType(typeName) + nullability);
}

/** Reads the ModuleDefinition of each Expo module in modules/, by module name. */
export function readKotlinModules(): Record<string, ModuleShape> {
  const modules: Record<string, ModuleShape> = {};
  for (const sourcePath of listProjectFiles('modules', /src\/main\/.*Module\.kt$/)) {
    const source = fs.readFileSync(sourcePath, 'utf8');
    const functions = [...source.matchAll(KOTLIN_FUNCTION)].map(([, asyncPrefix, name, parameterList]) => [
      name,
      formatSignature(Boolean(asyncPrefix), parseKotlinParameters(parameterList)),
    ]);
    const eventList = source.match(/\bEvents\(([^)]*)\)/)?.[1] ?? '';
    modules[source.match(/\bName\("(\w+)"\)/)![1]] = {
      functions: Object.fromEntries(functions),
      eventNames: (eventList.match(/\w+/g) ?? []).sort(),
    };
  }
  return modules;
}

function classifyTypeScriptType(checker: ts.TypeChecker, type: ts.Type): BridgeType {
  if (checker.isTypeAssignableTo(type, checker.getStringType())) return 'string';
  if (checker.isTypeAssignableTo(type, checker.getNumberType())) return 'number';
  if (checker.isTypeAssignableTo(type, checker.getBooleanType())) return 'boolean';
  if (type.symbol?.name === 'Uint8Array') return 'bytes';
  return checker.isArrayLikeType(type) ? 'array' : 'object';
}

function describeModuleClass(checker: ts.TypeChecker, declaration: ts.ClassDeclaration): ModuleShape {
  const functions = declaration.members.filter(ts.isMethodDeclaration).map((method) => {
    const parameterTypes = method.parameters.map((parameter) => {
      const type = checker.getTypeAtLocation(parameter);
      const nonNullableType = type.getNonNullableType();
      return classifyTypeScriptType(checker, nonNullableType) + (nonNullableType === type ? '' : '?');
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
