import type { Role } from '@porchlight/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { StackParams, TabParams } from '../hooks/navigation';

export type PageName = Exclude<keyof StackParams, 'Tabs'> | keyof TabParams;

export type PageProps<Name extends PageName> = Name extends keyof TabParams
  ? CompositeScreenProps<BottomTabScreenProps<TabParams, Name>, NativeStackScreenProps<StackParams>>
  : NativeStackScreenProps<StackParams, Name & keyof StackParams>;

export interface PageDefinition<Props = object> {
  component: ComponentType<Props>;
  /** For the browser's tab and history, so never a student's name. */
  title: string;
  path: string;
  alias?: string[];
  /** Reads the URL's parameters that are not text. */
  parse?: Record<string, (value: string) => unknown>;
  access: Role | 'staff' | 'signedOut';
}

export type Pages = { [Name in PageName]?: PageDefinition<PageProps<Name>> };
