appId: org.alpinetours.app
name: Plan a tour, see it synced, and delete it with a swipe
---
- launchApp:
    clearState: true
    clearKeychain: true
- openLink: alpinetours://?lon=11.399&lat=47.0725&zoom=14
- tapOn: { id: tab-MyTours }
- tapOn: { id: my-tours-sign-in }
- tapOn: { id: account-mode-register }
- tapOn: { id: field-displayName }
- inputText: Member
- tapOn: { id: field-email }
- inputRandomEmail
- tapOn: { id: field-password }
- inputText: firn und fels
- pressKey: Enter
- tapOn: { id: my-tours-start }
- tapOn: { point: "50%,35%" }
- tapOn: { point: "60%,45%" }
- tapOn: { id: planner-save }
- tapOn: { id: field-title }
- inputText: To the alp
- pressKey: Enter
- scrollUntilVisible: { element: { id: tour-form-submit } }
- tapOn: { id: tour-form-submit }
- extendedWaitUntil: { visible: Synced, timeout: 20000 }
- swipe: { from: { id: own-tour-row }, direction: LEFT }
- tapOn: { id: row-swipe-remove }
- tapOn: { id: confirm-yes }
- assertVisible: "No tours yet — plan or record one."
