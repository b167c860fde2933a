pages:
  recall:
    scene: { pose: think, mood: frustrated }
    simple: |
      Start with “I,” {hero}’s class had learned.
      “I think it all stinks,” {they} tried.
      That did not tell what was wrong.
      + It did not ask for a thing.
    rich: |
      {hero}’s class had once learned that a hard talk goes better if it starts with “I.”
      {they} tried one quickly under {their} breath.
      “I think everyone should just leave me alone.”
      It did start with the right word, but it was still a slammed door.
      + Nobody who heard it would have any idea what was wrong.
      + It was missing the feeling, and it was missing the asking.
  steps:
    scene: { pose: stand, mood: determined }
    simple: |
      {hero} took a breath and spoke calmly.
      “I feel so much {feeling} about {trouble}.
      Please stay close,” {they} told {adult}.
      + The words were like a small bridge.
    rich: |
      {hero} took a breath and dug down to where {their} calm voice was kept.
      “I feel a lot of {feeling},” {they} told {adult}.
      “It started with {trouble}, and it keeps growing.”
      Each sentence was like a plank, laid down across a gap.
      [young] “I need you to stay close while I try something, please.”
      [else] “I need some backup, and some help with what comes next.”
      “That’s very clear, and you’ve got it,” said {adult}.
      + {hero} had not blamed anyone, so there was nothing to argue with.
      + The words had made a small bridge, and it held.
  again:
    scene: { room: playground, pose: stand, mood: calm }
    simple: |
      One day, a girl talked over {hero}.
      “I feel mad when I get cut off.
      Please let me finish,” {they} said.
      + And she did.
    rich: |
      Days later, a girl in {hero}’s group talked over {them} for the third time.
      “You never shut up” was right on the tip of {their} tongue.
      + {they} could already hear the argument that would follow.
      “I feel annoyed when I get cut off, and I need to finish,” {they} said.
      The girl blinked, with her mouth still half open.
      + It seemed that she truly had not noticed.
      “Sorry,” came the answer, “go on about the volcano.”
report:
  summaries:
    - "{hero} practiced how to say it with “I”: take a breath, name the feeling, say what happened and ask for what is needed."
    - "The skill was to say it with “I” by starting with “I feel” and ending with a request, so that others can listen without feeling blamed."
  questions:
    - "How would you finish this today: “I feel ___ when ___, and I need ___”?"
    - "How does it feel to hear “You always…” compared with “I feel…”?"
  tips:
    - "Use one yourself this week: “I feel rushed when the shoes go missing. I need them by the door.”"
    - "When {hero} manages an “I feel,” repeat it back before you answer, even if the answer has to be no."
