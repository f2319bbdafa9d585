rules_version = '2';

// Everything that is not allowed here is denied. docs/data_model.md describes each collection.
service cloud.firestore {
    match /databases/{database}/documents/workspaces/{workspaceId} {
        function isCaller(agentId) {
            return request.auth != null && request.auth.uid == agentId;
        }

        // Anyone can hold a valid ID token, so access comes from the agent document that the server wrote.
        function getCaller() {
            return get(/databases/$(database)/documents/workspaces/$(workspaceId)/agents/$(request.auth.uid)).data;
        }

        function isStaff() {
            return request.auth != null && getCaller().is_active == true;
        }

        function isOwner(agentId) {
            return isCaller(agentId) && isStaff();
        }

        function hasCustomerAccess() {
            return isStaff() && getCaller().role in ['agent', 'supervisor'];
        }

        // Must agree with canReadConversation in domain/permissions.ts.
        function canReadConversation(conversation) {
            return hasCustomerAccess() && (
                getCaller().role == 'supervisor'
                || conversation.assignee_agent_id == null
                || conversation.assignee_agent_id == request.auth.uid
                || conversation.status == 'resolved'
                || request.auth.uid in conversation.mentioned_agent_ids
            );
        }

        function canReadConversationById(conversationId) {
            return canReadConversation(
                get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)).data
            );
        }

        function hasExactKeys(data, keys) {
            return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
        }

        function isStringOfSize(value, minSize, maxSize) {
            return value is string && value.size() >= minSize && value.size() <= maxSize;
        }

        function isIntegerBetween(value, min, max) {
            return value is int && value >= min && value <= max;
        }

        // Owner-written documents whose id does not name the owner.
        function ownsStoredDocument() {
            return isOwner(resource.data.agent_id);
        }

        function ownsWrittenDocument() {
            return isOwner(request.resource.data.agent_id) && (resource == null || ownsStoredDocument());
        }

        allow get: if isStaff();

        match /agents/{agentId} {
            // The app learns of a deactivation from the agent's own document.
            allow get: if isCaller(agentId);
            allow read: if isStaff();
            allow update: if isOwner(agentId)
                && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['availability', 'language'])
                && request.resource.data.availability in ['online', 'busy', 'offline']
                && request.resource.data.language in ['en', 'ar'];

            match /readMarkers/{chatId} {
                function isValidReadMarker(marker) {
                    return hasExactKeys(marker, ['id', 'read_count'])
                        && marker.id == chatId
                        && isStringOfSize(chatId, 1, 257)
                        && isIntegerBetween(marker.read_count, 0, 9007199254740991);
                }

                allow read: if isOwner(agentId);
                allow create, update: if isOwner(agentId) && isValidReadMarker(request.resource.data);
            }
        }

        match /teams/{teamId} {
            allow read: if isStaff();
        }

        match /{collectionName}/{documentId} {
            allow read: if collectionName in ['channels', 'contacts', 'labels', 'macros', 'savedReplies', 'templates']
                && hasCustomerAccess();
        }

        match /conversations/{conversationId} {
            allow read: if canReadConversation(resource.data);

            match /messages/{messageId} {
                allow read: if canReadConversationById(conversationId);
            }

            match /viewers/{agentId} {
                // expires_at comes from the phone's clock, which may be wrong by some minutes.
                function isValidViewer(viewer) {
                    let now = request.time.toMillis();
                    let toleranceMs = 15 * 60 * 1000;
                    return hasExactKeys(viewer, ['id', 'is_typing', 'expires_at'])
                        && viewer.id == agentId
                        && viewer.is_typing is bool
                        && isIntegerBetween(viewer.expires_at, now - toleranceMs, now + toleranceMs);
                }

                allow read: if canReadConversationById(conversationId);
                allow create, update: if isOwner(agentId)
                    && canReadConversationById(conversationId)
                    && isValidViewer(request.resource.data);
                // An agent who has just handed the conversation over must still be able to leave it.
                allow delete: if isOwner(agentId);
            }
        }

        match /attachments/{attachmentId} {
            allow get: if canReadConversationById(resource.data.conversation_id);
        }

        match /memberChats/{chatId} {
            allow read: if isStaff() && request.auth.uid in resource.data.member_ids;
        }

        match /memberMessages/{messageId} {
            allow read: if isStaff() && request.auth.uid in resource.data.member_ids;
        }

        match /alerts/{alertId} {
            allow read: if ownsStoredDocument();
        }

        match /notificationPrefs/{agentId} {
            function isValidPrefs(prefs) {
                return hasExactKeys(prefs, ['agent_id', 'assigned', 'new_message', 'unassigned', 'mentions'])
                    && prefs.agent_id == agentId
                    && prefs.assigned == true
                    && prefs.new_message is bool
                    && prefs.unassigned is bool
                    && prefs.mentions is bool;
            }

            allow get: if isOwner(agentId);
            allow create, update: if isOwner(agentId) && isValidPrefs(request.resource.data);
        }

        match /pushRegistrations/{registrationId} {
            function isValidRegistration(registration) {
                return hasExactKeys(registration, ['id', 'agent_id', 'platform', 'token'])
                    && registration.id == registrationId
                    && isStringOfSize(registrationId, 1, 257)
                    && registration.platform in ['ios', 'android']
                    && isStringOfSize(registration.token, 1, 4096);
            }

            allow read: if ownsStoredDocument();
            allow create, update: if ownsWrittenDocument() && isValidRegistration(request.resource.data);
            // Sign-out deletes the registration, which the server may already have removed as dead.
            allow delete: if resource == null ? isStaff() : ownsStoredDocument();
        }

        match /callLogs/{callLogId} {
            function isValidCallLog(callLog) {
                let dayS = 24 * 60 * 60;
                return hasExactKeys(callLog, ['id', 'agent_id', 'direction', 'number', 'started_at', 'duration_s', 'outcome'])
                    && callLog.id == callLogId
                    && isStringOfSize(callLogId, 1, 128)
                    && callLog.direction in ['in', 'out']
                    // Empty when the caller withholds their number.
                    && isStringOfSize(callLog.number, 0, 64)
                    && isIntegerBetween(callLog.started_at, 0, request.time.toMillis() + dayS * 1000)
                    && isIntegerBetween(callLog.duration_s, 0, dayS)
                    && callLog.outcome in ['answered', 'missed', 'declined', 'busy', 'cancelled', 'unanswered', 'failed'];
            }

            allow read: if ownsStoredDocument();
            // update makes a retried write succeed.
            allow create, update: if ownsWrittenDocument() && isValidCallLog(request.resource.data);
        }
    }
}
