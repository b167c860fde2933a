pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} knew some things need a grown-up.
      “Um, never mind,” {they} said.
      The {feeling} stayed just as heavy.
      + A hint was not enough.
    rich: |
      The school nurse had a sign that said, “If it’s too heavy, get a bigger person.”
      It was about boxes, but the nurse had told {hero} it went for other things too.
      + The nurse had never once been sorry to be asked.
      {hero} turned toward {adult} and got as far as “Um.”
      Then “never mind” jumped out ahead of the rest.
      + {they} needed a first sentence that could not be taken back.
  steps:
    scene: { pose: stand, mood: determined }
    simple: |
      {hero} picked {adult}, a grown-up {they} trusted.
      “I need to tell you something,” {they} said.
      “It’s about {trouble}, and it feels bad.”
      + “I want to hear it all,” said {adult}.
    rich: |
      {hero} chose an adult {they} trusted, and that was {adult}.
      “I need to tell you something,” {they} said, before {they} could stop.
      “It’s about {trouble}, and I feel a lot of {feeling}.”
      + That was only the start of it, but the start was the hardest part.
      “I want to hear all of it, in your own time and your own way,” said {adult}.
      “If I can’t help, we’ll tell someone who can.”
      [young] It was like when a big person takes the other handle of the bag.
      [else] It weighed the same, but now someone had the other end of it.
  again:
    scene: { room: playground, pose: wave, mood: determined }
    simple: |
      One day, {hero} saw glass by the swings.
      The first grown-up was too busy.
      So {they} told one more.
      + That one came with a broom.
    rich: |
      Some days later, {hero} spotted broken glass where the little kids played.
      {they} told the nearest adult, who was on the phone and said, “Mm-hm.”
      + It was clear that not one word had gone in.
      So {they} went and found a second one.
      “I need to tell you something,” {they} said again, just as firmly.
      + This one stopped, turned around and listened to the end.
      Five minutes later, there were two orange cones and a broom.
report:
  summaries:
    - "{hero} practiced how to tell a trusted adult: start with “I need to tell you something,” say what happened and how it feels, and tell another adult if the first cannot help."
    - "The skill was to tell a trusted adult, and to keep telling until someone helps, because some problems are too heavy for one child."
  questions:
    - "Who are three adults you could tell, at home and at school?"
    - "What could I do to make it easier to tell me something hard?"
  tips:
    - "Agree that “I need to tell you something” means you will stop and listen. Make your first reply “I’m glad you told me.”"
    - "Help {hero} name a backup adult for times when you are not there, and say that you will never mind if that person hears first."
