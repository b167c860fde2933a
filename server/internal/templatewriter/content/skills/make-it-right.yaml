pages:
  recall:
    scene: { pose: think, mood: sad }
    simple: |
      {hero} had once taped up a torn book.
      “Sorry for everything,” {they} mumbled now.
      That was like taping the whole book shut.
      + First you have to find the rip.
    rich: |
      {hero} had once helped the librarian mend a torn book.
      “First we find out just where the rip is,” the librarian had said.
      + It had taken one piece of tape, exactly as long as the tear.
      “Sorry for everything,” {hero} mumbled now, to no one.
      That was like taping the whole book shut.
      + Not everything was {theirs} to be sorry for, and nothing had been mended.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {hero} thought about who was hurt, and how.
      Did anyone need to say sorry?
      + Only {their} own part was {theirs} to fix.
      To help, {they} could {step}.
    rich: |
      {hero} went over what had happened, like running a thumb along a torn page.
      {they} asked who was hurting, and remembered to count {themself}.
      What other people did, and what just happens, were not {their} fault.
      + Those things needed care, but they did not need a sorry from {them}.
      But any hurt that {they} had caused was {theirs} to help mend.
      So {they} looked honestly, and sorted one kind from the other.
      + The seam might always show, but a mended page can still be read.
      [young] One thing that would help was to {step}, so {they} would start there.
      [else] The thing that would help now was to {step}, so {they} would start there.
  again:
    scene: { room: classroom, pose: hold, mood: calm, prop: paintbrush }
    simple: |
      One day, {hero} bumped a boy’s art.
      “I’m sorry I did that, can I help?”
      Four hands fixed it fast.
      + Now it had an extra cloud.
    rich: |
      The next week, {hero}’s sleeve dragged right across a boy’s wet poster.
      This time the rip was easy to find.
      “I’m sorry I smeared it, when you’d worked so hard,” {they} said.
      “I could fix the letters, if you want.”
      + The boy stayed mad for a minute, which he was entitled to do.
      + {hero} waited without adding any excuses.
      Then the boy slid the jar of brushes over.
report:
  summaries:
    - "{hero} practiced how to make it right: say what happened and who was hurt, own only your part and offer one thing that would help."
    - "The skill was “Make it right,” a way to mend what is ours to mend, without taking the blame for what others did or what no one could help."
  questions:
    - "How can you tell which part of a problem is yours, and which is not?"
    - "What has someone done for you that helped more than just saying sorry?"
  tips:
    - "Once everyone is calm, ask “What would help?” instead of requiring a quick sorry. Tell {hero} plainly when something is not {their} fault."
    - "Let {hero} see you repair something: name what you did, say sorry with no “but,” and offer a fix."
