label: Unkind words
need: comfort
keywords: [
  unkind words, unkind, mean words, mean kids, mean girls, being mean, was mean,
  said something mean, teasing, teased, made fun of, making fun, laughed at, name calling,
  called names, picked on, bully, bullies, bullied, bullying, cyberbullying, left out,
  leaving her out, leaving him out, excluded, not invited, won't let her play, won't let him play,
  not my friend, hurt feelings, feelings hurt, gossip, rumors, friend drama, friend trouble,
  fight with a friend, fight with her friend, fight with his friend, argument, quarrel, falling out,
  group chat, embarrassed, mean to her, mean to him, mean to them, were mean, kids are mean,
  teased at, bullied at, left out at, called her, called him, stupid, insulted, ignoring her,
  ignoring him, ugly, dumb, loser, weirdo, can't play with us, not your friend, not invited to,
  mocked, mocking, taunt, laugh at, laughing at, whispering about, talking behind, put downs,
  nasty comments, rude comments, hurtful, clique, ganging up, called a baby, called fat,
  called weird, calls her, calls him, hurt her feelings, hurt his feelings, snicker, hate you,
  wasn't invited, didn't get invited, friend said, kid said, kids said, told her she, told him he,
  ]
hints: [
  mean, weird, cruel, nasty, comment, ignored, ignore, rejected, exclude, drama, tattling, laughed,
  different, accent, nickname, said she was, said he was,
  ]

openings:
  - ages: any
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      [group] One of {hero} had been called a mean name.
      [else] A kid had said a mean thing to {hero}.
      + It stuck like a burr on a sock.
    rich: |
      Someone had said a mean thing to {hero}, and it had only taken a second.
      Hours later it was still there, stuck on like a burr.
      + {they} had thought of several good answers, all of them too late.
      {they} sat against the wall and picked at a blade of grass.
  - ages: young
    scene: { room: playground, pose: stand, mood: sad, prop: ball }
    simple: |
      “You can’t play,” a kid told {hero}.
      + Three small words can feel so big.
    rich: |
      “You can’t play,” a kid had said, and {hero} had not known where to look.
      {they} had acted as if it did not matter, which was hard work.
      + {they} kept going over it, looking for what {they} had done wrong.
      The voices drifted farther off, until it was quiet all around.
  - ages: older
    scene: { room: bedroom, pose: sit, mood: sad }
    simple: |
      {hero} kept hearing the mean words.
      + It was just a joke, they said.
    rich: |
      It was only a joke, someone had said, and {hero} had even pretended to laugh.
      But a joke is supposed to be over afterward, and this one kept playing.
      + The worst part was the people who had heard it and said nothing.
      {they} lay back and stared at the ceiling while it played again.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: sad, prop: backpack }
    simple: |
      Some kids had laughed at {hero}.
      + The laugh came all the way home.
    rich: |
      There are two kinds of laughing, and today {hero} had met the other kind.
      It had followed {them} all the way home and into {their} room.
      + {they} had not told anyone, because that would mean saying the words again.
      {they} sat with the door shut and {their} {coat/coats} still on.
  - ages: any
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      [group] Some of {hero} had had a quarrel.
      [else] A pal had said something mean to {hero}.
      + Sharp words had come out, and they still stung.
    rich: |
      The quarrel had started over almost nothing, and then the words got sharp.
      It hurt {hero} all the more, coming from a friend.
      + {they} wondered if a thing could be true just because someone said it.
      {they} stared at the table, and the silence stretched out long.

echoes:
  - ages: any
    simple: |
      {hero} thought of those mean words again.
    rich: |
      The unkind words came buzzing back, asking if they had been right.
  - ages: any
    simple: |
      {hero} knew how it felt to have a bad day.
    rich: |
      The mean words still stung, but {hero} kept going.
  - ages: any
    simple: |
      {hero} had been hurt today, and stayed kind.
    rich: |
      {hero} thought of the mean words, and chose to keep helping.
  - ages: any
    simple: |
      {hero} knew that friends keep trying.
    rich: |
      Like the hurt from before, this was a lot to carry without telling anyone.

endings:
  - ages: any
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      {hero} told the teacher about the mean words.
      + It felt good to get the words out.
      “You helped {companion}, and now I will help you.”
    rich: |
      {hero} had helped in {land}, and now asked a teacher for help.
      The teacher listened to all of it and said that it was not {their} fault.
      + Telling had seemed like the heavy part, but not telling had been heavier.
      Then {they} pulled up a chair, and together they made a plan.
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm, prop: blanket }
    simple: |
      {hero} told a grown-up the words that hurt.
      + The grown-up had true words to put in their place.
      “You are kind, and {companion} knows it too.”
    rich: |
      {hero} found a grown-up {they} trusted and said the hurtful words out loud.
      The grown-up promised to help, then listed some things that were really true.
      + The list had kind on it, and funny, and it went on for quite a while.
      {companion} would have said the same, and {they} chose those words to keep.
  - ages: any
    scene: { room: playground, pose: stand, mood: determined }
    simple: |
      Helping {companion} had made {hero} feel brave.
      + A grown-up helped {them} plan what to say.
      Next time, {they} would say, “Stop, that’s not kind.”
    rich: |
      {hero} told a grown-up, who helped {them} work out what to say next time.
      Together they practiced until it came out level and clear.
      + The grown-up would be close by and would be checking, too.
      {they} had {feat}, so {they} could say, “Don’t talk to me like that.”
  - ages: any
    scene: { room: playground, pose: cheer, mood: happy, prop: ball }
    simple: |
      {hero} told a grown-up about the mean words.
      + Then a kind kid waved {them} over.
      There were more friends like {companion}, right here.
    rich: |
      {hero} told a grown-up, who took it seriously and knew what to do.
      The words still stung a bit, but they had stopped being a secret.
      + Not everyone out there had been mean, after all.
      {they} spotted a kid with a smile like {companion}’s, and went where {they} {were} wanted.
