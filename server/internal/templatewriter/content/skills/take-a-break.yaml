pages:
  recall:
    scene: { pose: think, mood: frustrated }
    simple: |
      {hero} knew that even teams take breaks.
      {they} shut {their} eyes for one blink.
      That was much too short.
      + A real break must be asked for.
    rich: |
      {hero} had once seen a team call time right in the thick of a game.
      “They’re not quitting, they’re making sure they can finish,” the coach had said.
      + The whole gym had simply waited for them.
      {hero} tried to sneak one now, about as long as a blink.
      But no one knew it was a break, so the world kept coming.
      + The team had made a sign that everybody could see.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} felt the {feeling} getting too big.
      “I need a break,” {they} told {adult}.
      + It was like setting down a full bag.
      {they} rested, breathed and came back ready.
    rich: |
      {hero} noticed the {feeling} rising, like a bath with the faucet left on.
      [young] “I need a break, please,” {they} said, and {adult} nodded.
      [else] {they} caught {adult}’s eye and said, “I need a break.”
      {they} found a quiet spot and rested for a few slow breaths.
      + For that one minute, nobody needed {them} to decide or explain anything.
      With the faucet off, the water sank an inch.
      + It was tempting to stay there for the rest of the day.
      But a break has two ends, so {they} came back to try again.
  again:
    scene: { room: living_room, pose: sit, mood: happy, prop: blocks }
    simple: |
      Days later, {hero}’s model kept falling.
      “Break time,” {they} said, and looked at clouds.
      Then {they} came back to it.
      + One piece was upside down!
    rich: |
      A few days later, {hero} was building a model that would not go together.
      {they} felt the water rising, well before it reached the top.
      “I’m taking five minutes,” {they} told the room, and went to look out the window.
      + A man went by with a ladder, and a cloud slowly lost its tail.
      + When the time was up, {they} went back as promised.
      From the doorway, {they} could see that one piece was upside down.
report:
  summaries:
    - "{hero} practiced how to ask for a break: notice a feeling getting big, say “I need a break,” rest for a few breaths and come back."
    - "The skill was to ask for a break before a feeling overflows, and then to return and try again, which is what makes it different from giving up."
  questions:
    - "How does your body tell you that it is time for a break?"
    - "What helps you come back when a break is over?"
  tips:
    - "Agree on a break signal and a comfortable spot that is never used as a punishment, and honor the signal when {hero} uses it."
    - "Keep breaks to a few screen-free minutes, and welcome {hero} back warmly to whatever was left unfinished."
