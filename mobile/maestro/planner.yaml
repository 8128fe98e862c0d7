appId: org.alpinetours.app
name: Plan a tour with a straight segment, and find its draft after a restart
---
- launchApp:
    clearState: true
    clearKeychain: true
- openLink: alpinetours://?lon=11.386&lat=47.069&zoom=13
- tapOn: { id: map-plan }
- tapOn: { id: account-mode-register }
- tapOn: { id: field-displayName }
- inputText: Member
- tapOn: { id: field-email }
- inputRandomEmail
- tapOn: { id: field-password }
- inputText: firn und fels
- pressKey: Enter
- assertVisible: Tap the map to set the start.
- tapOn: { point: "68%,33%" }
- tapOn: { id: planner-save }
- assertVisible: Add at least two points
- tapOn: { point: "42%,31%" }
- tapOn: { id: next-mode-straight }
- tapOn: { point: "30%,47%" }
- assertVisible: ".*straight, ground unknown"
- launchApp
- tapOn: { id: map-plan }
- assertVisible: ".*straight, ground unknown"
- tapOn: { id: planner-save }
- tapOn: { id: field-title }
- inputText: To the lake
- pressKey: Enter
- scrollUntilVisible: { element: { id: tour-form-submit } }
- tapOn: { id: tour-form-submit }
- extendedWaitUntil: { visible: Synced, timeout: 20000 }
