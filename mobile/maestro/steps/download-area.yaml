# Registers on a fresh install, and downloads the summer map around the sample's village.
appId: org.alpinetours.app
---
- launchApp:
    clearState: true
    clearKeychain: true
- openLink: alpinetours://?lon=11.399&lat=47.0725&zoom=14
- tapOn: { id: map-style-summer }
- tapOn: { id: tab-Offline }
- tapOn: { id: offline-add }
- tapOn: { id: account-mode-register }
- tapOn: { id: field-displayName }
- inputText: Member
- tapOn: { id: field-email }
- inputRandomEmail
- tapOn: { id: field-password }
- inputText: firn und fels
- pressKey: Enter
- extendedWaitUntil: { visible: "About .*MB", timeout: 20000 }
- swipe: { from: { id: corner-se }, direction: UP }
- swipe: { from: { id: corner-se }, direction: DOWN }
- tapOn: { id: picker-download }
- runFlow:
    when: { visible: "Download over mobile data\\?" }
    commands:
      - tapOn: { id: confirm-yes }
- extendedWaitUntil: { visible: { id: area-state, text: Ready }, timeout: 120000 }
