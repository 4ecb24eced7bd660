import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { version as uiVersion } from '@expo/ui/package.json';
import { version as widgetsVersion } from 'expo-widgets/package.json';

import { runOfflineScript } from '@/scripts/bundles/runOfflineScript';

type Modifier = { $type: string } & Record<string, unknown>;

export interface WidgetNode {
  type: string;
  props: { modifiers?: Modifier[]; children?: unknown } & Record<string, unknown>;
}

/** Builds the script that the native widget host evaluates, once per library version. */
function readRuntimeScript(platform: 'ios' | 'android') {
  const fileName = `${platform}-${widgetsVersion}-${uiVersion}.js`;
  const scriptPath = path.resolve('node_modules/.cache/widget-runtime', fileName);
  if (!fs.existsSync(scriptPath)) {
    // Test files run in parallel, so each writes its own file and then renames it.
    const outputPath = `${scriptPath}.${process.pid}.js`;
    runOfflineScript(
      'expo-widgets/scripts/build-bundle.mjs',
      [process.cwd(), platform, outputPath],
      { env: { NODE_ENV: 'production' } },
    );
    fs.renameSync(outputPath, scriptPath);
  }
  return fs.readFileSync(scriptPath, 'utf8');
}

/** Returns a function that renders a compiled layout in expo-widgets' own runtime. */
export function loadWidgetRuntime(platform: 'ios' | 'android') {
  const context = vm.createContext({});
  vm.runInContext(readRuntimeScript(platform), context);
  return <Tree = WidgetNode>(target: { layout: string; props: object }, environment: object) => {
    const argumentList = `${JSON.stringify(target.props)}, ${JSON.stringify(environment)}`;
    const source = `globalThis.__expoWidgetLayout = (${target.layout});
      JSON.stringify(__expoWidgetRender(${argumentList}))`;
    return JSON.parse(vm.runInContext(source, context)) as Tree;
  };
}

/** `node` and its descendants, in reading order. */
export function listNodes(node: WidgetNode): WidgetNode[] {
  const children = [node.props.children].flat(2).filter(Boolean) as WidgetNode[];
  return [node, ...children.flatMap(listNodes)];
}

export function findModifier(node: WidgetNode, type: string) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

export function listTexts(root: WidgetNode) {
  return listNodes(root).flatMap(({ props }) => props.text ?? props.title ?? []);
}

/** Each tappable node's URL, with the name that a screen reader gives it. */
export function listLinks(root: WidgetNode) {
  return listNodes(root).flatMap((node) => {
    const urlModifier = findModifier(node, 'widgetURL') ?? findModifier(node, 'openURL');
    const url = (node.props.destination ?? urlModifier?.url) as string | undefined;
    const [label] = listNodes(node).flatMap(
      (child) =>
        findModifier(child, 'accessibilityLabel')?.label ??
        child.props.contentDescription ??
        child.props.text ??
        [],
    );
    return url ? [{ url, label }] : [];
  });
}
