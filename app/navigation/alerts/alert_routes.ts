import {NavigationContainerRefContext, type NavigationContainerRef, type ParamListBase} from '@react-navigation/native';
import {useContext} from 'react';

import type {Alert} from '@domain/notification';

type RootNavigation = NavigationContainerRef<ParamListBase>;

export function useRootNavigation(): RootNavigation {
    const navigation = useContext(NavigationContainerRefContext);
    if (!navigation) {
        throw new Error('NavigationContainerRefContext has no provider above this component');
    }
    return navigation;
}

export function isThreadOpen(navigation: RootNavigation, {kind, subject_id: subjectId}: Alert): boolean {
    const {name, params = {}} = navigation.getCurrentRoute() ?? {};
    return kind === 'member_message'
        ? name === 'MemberChat' && 'agentId' in params && params.agentId === subjectId
        : name === 'Conversation' && 'conversationId' in params && params.conversationId === subjectId;
}

export function openThread(navigation: RootNavigation, {kind, subject_id: subjectId}: Alert): void {
    if (kind === 'member_message') {
        // The stack is replaced, so that Back leads to Members.
        const routes = [{name: 'Members'}, {name: 'MemberChat', params: {agentId: subjectId}}];
        navigation.navigate('TeamTab', {state: {routes}});
    } else {
        navigation.navigate('InboxTab', {screen: 'Conversation', params: {conversationId: subjectId}, initial: false});
    }
}
