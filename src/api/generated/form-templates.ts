export const formTemplates = [
  {
    "id": "sector-assessment",
    "version": 1,
    "name": {
      "en": "Sector Assessment",
      "es": "Evaluación de sector",
      "fr": "Évaluation de secteur"
    },
    "description": {
      "en": "Survey a sector and list its worksites (ASR 2).",
      "es": "Recorra un sector y enumere sus sitios de trabajo (ASR 2).",
      "fr": "Reconnaissez un secteur et listez ses chantiers (ASR 2)."
    },
    "sections": [
      {
        "key": "area",
        "title": {
          "en": "Sector",
          "es": "Sector",
          "fr": "Secteur"
        },
        "fields": [
          {
            "key": "sector",
            "type": "text",
            "label": {
              "en": "Sector",
              "es": "Sector",
              "fr": "Secteur"
            },
            "required": true,
            "maxLength": 20
          },
          {
            "key": "cityOrRegion",
            "type": "text",
            "label": {
              "en": "City or region",
              "es": "Ciudad o región",
              "fr": "Ville ou région"
            },
            "maxLength": 200
          },
          {
            "key": "position",
            "type": "position",
            "label": {
              "en": "First corner",
              "es": "Primera esquina",
              "fr": "Premier angle"
            },
            "required": true
          },
          {
            "key": "oppositeCorner",
            "type": "position",
            "label": {
              "en": "Opposite corner",
              "es": "Esquina opuesta",
              "fr": "Angle opposé"
            }
          },
          {
            "key": "securityLevel",
            "type": "select",
            "label": {
              "en": "Security level",
              "es": "Nivel de seguridad",
              "fr": "Niveau de sécurité"
            },
            "options": [
              {
                "value": "minimal",
                "label": {
                  "en": "1 Minimal",
                  "es": "1 Mínimo",
                  "fr": "1 Minimal"
                }
              },
              {
                "value": "low",
                "label": {
                  "en": "2 Low",
                  "es": "2 Bajo",
                  "fr": "2 Faible"
                }
              },
              {
                "value": "moderate",
                "label": {
                  "en": "3 Moderate",
                  "es": "3 Moderado",
                  "fr": "3 Modéré"
                }
              },
              {
                "value": "substantial",
                "label": {
                  "en": "4 Substantial",
                  "es": "4 Considerable",
                  "fr": "4 Substantiel"
                }
              },
              {
                "value": "high",
                "label": {
                  "en": "5 High",
                  "es": "5 Alto",
                  "fr": "5 Élevé"
                }
              },
              {
                "value": "extreme",
                "label": {
                  "en": "6 Extreme",
                  "es": "6 Extremo",
                  "fr": "6 Extrême"
                }
              }
            ]
          }
        ]
      },
      {
        "key": "buildings",
        "title": {
          "en": "Buildings",
          "es": "Edificios",
          "fr": "Bâtiments"
        },
        "fields": [
          {
            "key": "affectedBuildingCount",
            "type": "number",
            "label": {
              "en": "Buildings affected",
              "es": "Edificios afectados",
              "fr": "Bâtiments touchés"
            },
            "min": 0,
            "max": 99999,
            "isInteger": true
          },
          {
            "key": "partlyCollapsedCount",
            "type": "number",
            "label": {
              "en": "Partly collapsed",
              "es": "Con colapso parcial",
              "fr": "Partiellement effondrés"
            },
            "min": 0,
            "max": 99999,
            "isInteger": true
          },
          {
            "key": "fullyCollapsedCount",
            "type": "number",
            "label": {
              "en": "Fully collapsed",
              "es": "Con colapso total",
              "fr": "Totalement effondrés"
            },
            "min": 0,
            "max": 99999,
            "isInteger": true
          }
        ]
      },
      {
        "key": "worksites",
        "title": {
          "en": "Worksites",
          "es": "Sitios",
          "fr": "Chantiers"
        },
        "repeat": {
          "maxRowCount": 200,
          "rowLabel": {
            "en": "Worksite",
            "es": "Sitio",
            "fr": "Chantier"
          },
          "behavior": "rowFromTriage"
        },
        "fields": [
          {
            "key": "worksiteId",
            "type": "text",
            "label": {
              "en": "Worksite ID",
              "es": "ID del sitio de trabajo",
              "fr": "ID du chantier"
            },
            "required": true,
            "maxLength": 60
          },
          {
            "key": "address",
            "type": "text",
            "label": {
              "en": "Address or local name",
              "es": "Dirección o nombre local",
              "fr": "Adresse ou nom local"
            },
            "maxLength": 200
          },
          {
            "key": "position",
            "type": "position",
            "label": {
              "en": "Position",
              "es": "Posición",
              "fr": "Position"
            }
          },
          {
            "key": "description",
            "type": "text",
            "label": {
              "en": "Description",
              "es": "Descripción",
              "fr": "Description"
            },
            "maxLength": 1000,
            "isMultiline": true
          },
          {
            "key": "possibleVictims",
            "type": "select",
            "label": {
              "en": "Possible victims",
              "es": "Posibles víctimas",
              "fr": "Victimes possibles"
            },
            "options": [
              {
                "value": "confirmedAlive",
                "label": {
                  "en": "Confirmed alive",
                  "es": "Vivas confirmadas",
                  "fr": "Vivantes confirmées"
                }
              },
              {
                "value": "missing",
                "label": {
                  "en": "Missing",
                  "es": "Desaparecidas",
                  "fr": "Disparues"
                }
              },
              {
                "value": "unknown",
                "label": {
                  "en": "Unknown",
                  "es": "Se desconoce",
                  "fr": "Inconnu"
                }
              }
            ]
          },
          {
            "key": "voids",
            "type": "select",
            "label": {
              "en": "Voids",
              "es": "Espacios vitales",
              "fr": "Vides"
            },
            "options": [
              {
                "value": "big",
                "label": {
                  "en": "Big",
                  "es": "Grandes",
                  "fr": "Grands"
                }
              },
              {
                "value": "small",
                "label": {
                  "en": "Small",
                  "es": "Pequeños",
                  "fr": "Petits"
                }
              },
              {
                "value": "none",
                "label": {
                  "en": "None",
                  "es": "Ninguno",
                  "fr": "Aucun"
                }
              }
            ]
          },
          {
            "key": "stability",
            "type": "select",
            "label": {
              "en": "Stability",
              "es": "Estabilidad",
              "fr": "Stabilité"
            },
            "options": [
              {
                "value": "stable",
                "label": {
                  "en": "Stable",
                  "es": "Estable",
                  "fr": "Stable"
                }
              },
              {
                "value": "unstable",
                "label": {
                  "en": "Unstable",
                  "es": "Inestable",
                  "fr": "Instable"
                }
              },
              {
                "value": "noGo",
                "label": {
                  "en": "No go",
                  "es": "No entrar",
                  "fr": "Accès interdit"
                }
              }
            ]
          },
          {
            "key": "access",
            "type": "text",
            "label": {
              "en": "Access",
              "es": "Acceso",
              "fr": "Accès"
            },
            "maxLength": 200
          },
          {
            "key": "triageCategory",
            "type": "select",
            "label": {
              "en": "Triage category",
              "es": "Categoría de triaje",
              "fr": "Catégorie de triage"
            },
            "options": [
              {
                "value": "A",
                "label": {
                  "en": "A: live victims, under 12 hours",
                  "es": "A: víctimas vivas, menos de 12 horas",
                  "fr": "A : victimes vivantes, moins de 12 heures"
                }
              },
              {
                "value": "B",
                "label": {
                  "en": "B: live victims, 12 hours or more",
                  "es": "B: víctimas vivas, 12 horas o más",
                  "fr": "B : victimes vivantes, 12 heures ou plus"
                }
              },
              {
                "value": "C",
                "label": {
                  "en": "C: possible live victims",
                  "es": "C: posibles víctimas vivas",
                  "fr": "C : victimes vivantes possibles"
                }
              },
              {
                "value": "D",
                "label": {
                  "en": "D: deceased only",
                  "es": "D: solo fallecidos",
                  "fr": "D : personnes décédées uniquement"
                }
              },
              {
                "value": "none",
                "label": {
                  "en": "None: not a worksite",
                  "es": "Ninguna: no es un sitio de trabajo",
                  "fr": "Aucune : pas un chantier"
                }
              }
            ]
          }
        ]
      },
      {
        "key": "humanitarian",
        "title": {
          "en": "Needs",
          "es": "Necesidades",
          "fr": "Besoins"
        },
        "fields": [
          {
            "key": "healthNotes",
            "type": "text",
            "label": {
              "en": "Health",
              "es": "Salud",
              "fr": "Santé"
            },
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "shelterNotes",
            "type": "text",
            "label": {
              "en": "Shelter",
              "es": "Alojamiento",
              "fr": "Abris"
            },
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "foodNotes",
            "type": "text",
            "label": {
              "en": "Food and nutrition",
              "es": "Alimentación y nutrición",
              "fr": "Alimentation et nutrition"
            },
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "waterNotes",
            "type": "text",
            "label": {
              "en": "Water and sanitation",
              "es": "Agua y saneamiento",
              "fr": "Eau et assainissement"
            },
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "logisticsNotes",
            "type": "text",
            "label": {
              "en": "Logistics",
              "es": "Logística",
              "fr": "Logistique"
            },
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "team",
        "title": {
          "en": "Team",
          "es": "Equipo",
          "fr": "Équipe"
        },
        "fields": [
          {
            "key": "teamIdLabel",
            "type": "text",
            "label": {
              "en": "Team ID",
              "es": "ID del equipo",
              "fr": "ID de l’équipe"
            },
            "required": true,
            "helpText": {
              "en": "For example NZL01 or CA-TF1.",
              "es": "Por ejemplo, NZL01 o CA-TF1.",
              "fr": "Par exemple NZL01 ou CA-TF1."
            },
            "maxLength": 20
          },
          {
            "key": "reportNumber",
            "type": "number",
            "label": {
              "en": "Report number",
              "es": "Número de informe",
              "fr": "Numéro du rapport"
            },
            "min": 1,
            "max": 9999,
            "isInteger": true
          },
          {
            "key": "assessedAt",
            "type": "datetime",
            "label": {
              "en": "Time of assessment",
              "es": "Hora de la evaluación",
              "fr": "Heure de l’évaluation"
            },
            "required": true,
            "defaultsToNow": true
          },
          {
            "key": "authorName",
            "type": "text",
            "label": {
              "en": "Completed by",
              "es": "Completado por",
              "fr": "Rempli par"
            },
            "maxLength": 200
          },
          {
            "key": "authorTitle",
            "type": "text",
            "label": {
              "en": "Title or position",
              "es": "Cargo o función",
              "fr": "Titre ou fonction"
            },
            "maxLength": 200
          },
          {
            "key": "source",
            "type": "select",
            "label": {
              "en": "Source of the information",
              "es": "Origen de la información",
              "fr": "Source de l’information"
            },
            "defaultValue": "observed",
            "options": [
              {
                "value": "observed",
                "label": {
                  "en": "Observed",
                  "es": "Observado",
                  "fr": "Constaté"
                }
              },
              {
                "value": "radio",
                "label": {
                  "en": "By radio",
                  "es": "Por radio",
                  "fr": "Par radio"
                }
              },
              {
                "value": "paper",
                "label": {
                  "en": "From paper",
                  "es": "En papel",
                  "fr": "Sur papier"
                }
              }
            ]
          }
        ]
      }
    ]
  },
  {
    "id": "structure-triage",
    "version": 1,
    "name": {
      "en": "Structure Triage",
      "es": "Triaje de estructura",
      "fr": "Triage de structure"
    },
    "description": {
      "en": "Assess a collapsed building and set its rescue priority.",
      "es": "Evalúe un edificio colapsado y fije su prioridad de rescate.",
      "fr": "Évaluez un bâtiment effondré et fixez sa priorité de sauvetage."
    },
    "sections": [
      {
        "key": "worksite",
        "title": {
          "en": "Worksite",
          "es": "Sitio",
          "fr": "Chantier"
        },
        "fields": [
          {
            "key": "worksiteId",
            "type": "text",
            "label": {
              "en": "Worksite ID",
              "es": "ID del sitio de trabajo",
              "fr": "ID du chantier"
            },
            "paperFormCode": "E1",
            "required": true,
            "helpText": {
              "en": "For example NED01-0056. Any format is accepted.",
              "es": "Por ejemplo, NED01-0056. Se acepta cualquier formato.",
              "fr": "Par exemple NED01-0056. Tout format est accepté."
            },
            "maxLength": 60,
            "behavior": "nextWorksiteId"
          },
          {
            "key": "sector",
            "type": "text",
            "label": {
              "en": "Sector",
              "es": "Sector",
              "fr": "Secteur"
            },
            "paperFormCode": "E1",
            "maxLength": 20
          },
          {
            "key": "position",
            "type": "position",
            "label": {
              "en": "Position",
              "es": "Posición",
              "fr": "Position"
            },
            "paperFormCode": "E2",
            "required": true,
            "helpText": {
              "en": "Take it at the worksite marking.",
              "es": "Tómela junto a la marca del sitio.",
              "fr": "Relevez-la au marquage du chantier."
            }
          },
          {
            "key": "address",
            "type": "text",
            "label": {
              "en": "Address or local name",
              "es": "Dirección o nombre local",
              "fr": "Adresse ou nom local"
            },
            "paperFormCode": "E3",
            "maxLength": 200,
            "behavior": "addressLookup"
          },
          {
            "key": "boundaryDescription",
            "type": "text",
            "label": {
              "en": "Worksite boundary",
              "es": "Límites del sitio",
              "fr": "Limites du chantier"
            },
            "paperFormCode": "E4",
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "victims",
        "title": {
          "en": "Victims",
          "es": "Víctimas",
          "fr": "Victimes"
        },
        "fields": [
          {
            "key": "confirmedLiveCount",
            "type": "number",
            "label": {
              "en": "Confirmed live victims",
              "es": "Víctimas vivas confirmadas",
              "fr": "Victimes vivantes confirmées"
            },
            "paperFormCode": "F4",
            "required": true,
            "requiredHint": {
              "en": "Enter the number, or 0 if none is confirmed.",
              "es": "Indique el número, o 0 si no hay ninguna confirmada.",
              "fr": "Saisissez le nombre, ou 0 si aucune n’est confirmée."
            },
            "min": 0,
            "max": 9999,
            "isInteger": true
          },
          {
            "key": "isRescueUnder12Hours",
            "type": "boolean",
            "label": {
              "en": "Rescue in under 12 hours?",
              "es": "¿Rescate en menos de 12 horas?",
              "fr": "Sauvetage en moins de 12 heures ?"
            },
            "paperFormCode": "F5",
            "required": true,
            "requiredHint": {
              "en": "Choose Yes or No. It sets the category.",
              "es": "Elija Sí o No. Determina la categoría.",
              "fr": "Choisissez Oui ou Non. La catégorie en dépend."
            },
            "visibleWhen": {
              "field": "confirmedLiveCount",
              "greaterThan": 0
            }
          },
          {
            "key": "missingCount",
            "type": "number",
            "label": {
              "en": "Reported missing",
              "es": "Personas desaparecidas",
              "fr": "Personnes portées disparues"
            },
            "paperFormCode": "F6",
            "helpText": {
              "en": "Not counting confirmed live or deceased.",
              "es": "Sin contar vivos confirmados ni fallecidos.",
              "fr": "Hors vivants confirmés et personnes décédées."
            },
            "min": 0,
            "max": 9999,
            "isInteger": true
          },
          {
            "key": "deceasedCount",
            "type": "number",
            "label": {
              "en": "Deceased",
              "es": "Fallecidos",
              "fr": "Personnes décédées"
            },
            "paperFormCode": "F7",
            "min": 0,
            "max": 9999,
            "isInteger": true
          },
          {
            "key": "triageCategory",
            "type": "select",
            "label": {
              "en": "Triage category",
              "es": "Categoría de triaje",
              "fr": "Catégorie de triage"
            },
            "paperFormCode": "F8",
            "required": true,
            "behavior": "triageCategory",
            "options": [
              {
                "value": "A",
                "label": {
                  "en": "A: live victims, under 12 hours",
                  "es": "A: víctimas vivas, menos de 12 horas",
                  "fr": "A : victimes vivantes, moins de 12 heures"
                }
              },
              {
                "value": "B",
                "label": {
                  "en": "B: live victims, 12 hours or more",
                  "es": "B: víctimas vivas, 12 horas o más",
                  "fr": "B : victimes vivantes, 12 heures ou plus"
                }
              },
              {
                "value": "C",
                "label": {
                  "en": "C: possible live victims",
                  "es": "C: posibles víctimas vivas",
                  "fr": "C : victimes vivantes possibles"
                }
              },
              {
                "value": "D",
                "label": {
                  "en": "D: deceased only",
                  "es": "D: solo fallecidos",
                  "fr": "D : personnes décédées uniquement"
                }
              },
              {
                "value": "none",
                "label": {
                  "en": "None: not a worksite",
                  "es": "Ninguna: no es un sitio de trabajo",
                  "fr": "Aucune : pas un chantier"
                }
              }
            ]
          }
        ]
      },
      {
        "key": "building",
        "title": {
          "en": "Building",
          "es": "Edificio",
          "fr": "Bâtiment"
        },
        "fields": [
          {
            "key": "buildingUse",
            "type": "select",
            "label": {
              "en": "Building use",
              "es": "Uso del edificio",
              "fr": "Usage du bâtiment"
            },
            "paperFormCode": "E5",
            "options": [
              {
                "value": "dwelling",
                "label": {
                  "en": "Dwelling",
                  "es": "Vivienda",
                  "fr": "Habitation"
                }
              },
              {
                "value": "apartments",
                "label": {
                  "en": "Apartments or hotel",
                  "es": "Apartamentos u hotel",
                  "fr": "Appartements ou hôtel"
                }
              },
              {
                "value": "office",
                "label": {
                  "en": "Office",
                  "es": "Oficinas",
                  "fr": "Bureaux"
                }
              },
              {
                "value": "school",
                "label": {
                  "en": "School",
                  "es": "Escuela",
                  "fr": "École"
                }
              },
              {
                "value": "hospital",
                "label": {
                  "en": "Hospital or care home",
                  "es": "Hospital o residencia",
                  "fr": "Hôpital ou maison de soins"
                }
              },
              {
                "value": "shop",
                "label": {
                  "en": "Shop",
                  "es": "Comercio",
                  "fr": "Commerce"
                }
              },
              {
                "value": "restaurant",
                "label": {
                  "en": "Restaurant",
                  "es": "Restaurante",
                  "fr": "Restaurant"
                }
              },
              {
                "value": "factory",
                "label": {
                  "en": "Factory",
                  "es": "Fábrica",
                  "fr": "Usine"
                }
              },
              {
                "value": "placeOfWorship",
                "label": {
                  "en": "Place of worship",
                  "es": "Lugar de culto",
                  "fr": "Lieu de culte"
                }
              },
              {
                "value": "other",
                "label": {
                  "en": "Other",
                  "es": "Otro",
                  "fr": "Autre"
                }
              }
            ]
          },
          {
            "key": "buildingUseOther",
            "type": "text",
            "label": {
              "en": "Other use",
              "es": "Otro uso",
              "fr": "Autre usage"
            },
            "paperFormCode": "E5",
            "maxLength": 200,
            "visibleWhen": {
              "field": "buildingUse",
              "equals": "other"
            }
          },
          {
            "key": "constructionMaterial",
            "type": "select",
            "label": {
              "en": "Construction",
              "es": "Construcción",
              "fr": "Construction"
            },
            "paperFormCode": "F9",
            "options": [
              {
                "value": "reinforcedConcreteFrame",
                "label": {
                  "en": "Reinforced concrete frame",
                  "es": "Pórticos de hormigón armado",
                  "fr": "Ossature en béton armé"
                }
              },
              {
                "value": "reinforcedConcreteWalls",
                "label": {
                  "en": "Reinforced concrete walls",
                  "es": "Muros de hormigón armado",
                  "fr": "Murs en béton armé"
                }
              },
              {
                "value": "prefabricated",
                "label": {
                  "en": "Prefabricated",
                  "es": "Prefabricado",
                  "fr": "Préfabriqué"
                }
              },
              {
                "value": "steel",
                "label": {
                  "en": "Steel",
                  "es": "Acero",
                  "fr": "Acier"
                }
              },
              {
                "value": "brickConcreteFloors",
                "label": {
                  "en": "Brick with concrete floors",
                  "es": "Ladrillo con losas de hormigón",
                  "fr": "Brique et planchers en béton"
                }
              },
              {
                "value": "brickTimberFloors",
                "label": {
                  "en": "Brick with timber floors",
                  "es": "Ladrillo con pisos de madera",
                  "fr": "Brique et planchers en bois"
                }
              },
              {
                "value": "stoneOrAdobe",
                "label": {
                  "en": "Stone or adobe",
                  "es": "Piedra o adobe",
                  "fr": "Pierre ou adobe"
                }
              },
              {
                "value": "timber",
                "label": {
                  "en": "Timber",
                  "es": "Madera",
                  "fr": "Bois"
                }
              },
              {
                "value": "other",
                "label": {
                  "en": "Other",
                  "es": "Otro",
                  "fr": "Autre"
                }
              }
            ]
          },
          {
            "key": "constructionMaterialOther",
            "type": "text",
            "label": {
              "en": "Other construction",
              "es": "Otra construcción",
              "fr": "Autre construction"
            },
            "paperFormCode": "F9",
            "maxLength": 200,
            "visibleWhen": {
              "field": "constructionMaterial",
              "equals": "other"
            }
          },
          {
            "key": "footprintLengthM",
            "type": "number",
            "label": {
              "en": "Footprint length",
              "es": "Largo de la planta",
              "fr": "Longueur au sol"
            },
            "paperFormCode": "F10",
            "min": 0,
            "max": 2000,
            "unit": "m"
          },
          {
            "key": "footprintWidthM",
            "type": "number",
            "label": {
              "en": "Footprint width",
              "es": "Ancho de la planta",
              "fr": "Largeur au sol"
            },
            "paperFormCode": "F10",
            "min": 0,
            "max": 2000,
            "unit": "m"
          },
          {
            "key": "floorCount",
            "type": "number",
            "label": {
              "en": "Floors",
              "es": "Pisos",
              "fr": "Étages"
            },
            "paperFormCode": "F11",
            "min": 0,
            "max": 200,
            "isInteger": true
          },
          {
            "key": "basementCount",
            "type": "number",
            "label": {
              "en": "Basements",
              "es": "Sótanos",
              "fr": "Sous-sols"
            },
            "paperFormCode": "F12",
            "min": 0,
            "max": 20,
            "isInteger": true
          },
          {
            "key": "collapseTypes",
            "type": "multiselect",
            "label": {
              "en": "Type of collapse",
              "es": "Tipo de colapso",
              "fr": "Type d’effondrement"
            },
            "paperFormCode": "F13",
            "options": [
              {
                "value": "inclined",
                "label": {
                  "en": "Inclined",
                  "es": "Inclinado",
                  "fr": "Incliné"
                }
              },
              {
                "value": "pancake",
                "label": {
                  "en": "Pancake",
                  "es": "Apilamiento",
                  "fr": "Mille-feuille"
                }
              },
              {
                "value": "debrisHeap",
                "label": {
                  "en": "Debris heap",
                  "es": "Montón de escombros",
                  "fr": "Amas de décombres"
                }
              },
              {
                "value": "overturn",
                "label": {
                  "en": "Overturn",
                  "es": "Vuelco",
                  "fr": "Basculement"
                }
              },
              {
                "value": "overhang",
                "label": {
                  "en": "Overhang",
                  "es": "Voladizo",
                  "fr": "Porte-à-faux"
                }
              }
            ]
          },
          {
            "key": "collapseNotes",
            "type": "text",
            "label": {
              "en": "Damage and voids",
              "es": "Daños y espacios vitales",
              "fr": "Dégâts et vides"
            },
            "paperFormCode": "F13",
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "operations",
        "title": {
          "en": "Operations",
          "es": "Operaciones",
          "fr": "Opérations"
        },
        "fields": [
          {
            "key": "requiredOperations",
            "type": "multiselect",
            "label": {
              "en": "Operations needed",
              "es": "Operaciones necesarias",
              "fr": "Opérations nécessaires"
            },
            "paperFormCode": "F15",
            "options": [
              {
                "value": "search",
                "label": {
                  "en": "Dog or technical search",
                  "es": "Búsqueda canina o técnica",
                  "fr": "Recherche cynophile ou technique"
                }
              },
              {
                "value": "shoring",
                "label": {
                  "en": "Shoring and propping",
                  "es": "Apuntalamiento",
                  "fr": "Étaiement"
                }
              },
              {
                "value": "breaking",
                "label": {
                  "en": "Breaking and breaching",
                  "es": "Rotura y perforación",
                  "fr": "Percement et découpe"
                }
              },
              {
                "value": "lifting",
                "label": {
                  "en": "Lifting and moving",
                  "es": "Izado y traslado de cargas",
                  "fr": "Levage et déplacement"
                }
              },
              {
                "value": "ropeWork",
                "label": {
                  "en": "Rope or height work",
                  "es": "Cuerdas o trabajo en altura",
                  "fr": "Cordes ou travail en hauteur"
                }
              },
              {
                "value": "medical",
                "label": {
                  "en": "Medical",
                  "es": "Atención médica",
                  "fr": "Soins médicaux"
                }
              }
            ]
          },
          {
            "key": "operationNotes",
            "type": "text",
            "label": {
              "en": "Personnel, equipment and time",
              "es": "Personal, equipo y tiempo",
              "fr": "Personnel, matériel et durée"
            },
            "paperFormCode": "F15",
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "hazards",
            "type": "multiselect",
            "label": {
              "en": "Hazards",
              "es": "Peligros",
              "fr": "Dangers"
            },
            "paperFormCode": "F16",
            "options": [
              {
                "value": "gas",
                "label": {
                  "en": "Gas",
                  "es": "Gas",
                  "fr": "Gaz"
                }
              },
              {
                "value": "electricity",
                "label": {
                  "en": "Electricity",
                  "es": "Electricidad",
                  "fr": "Électricité"
                }
              },
              {
                "value": "fire",
                "label": {
                  "en": "Fire",
                  "es": "Fuego",
                  "fr": "Feu"
                }
              },
              {
                "value": "water",
                "label": {
                  "en": "Water",
                  "es": "Agua",
                  "fr": "Eau"
                }
              },
              {
                "value": "chemical",
                "label": {
                  "en": "Chemical",
                  "es": "Químicos",
                  "fr": "Produits chimiques"
                }
              },
              {
                "value": "asbestos",
                "label": {
                  "en": "Asbestos",
                  "es": "Amianto",
                  "fr": "Amiante"
                }
              },
              {
                "value": "sewage",
                "label": {
                  "en": "Sewage",
                  "es": "Aguas residuales",
                  "fr": "Eaux usées"
                }
              },
              {
                "value": "radiation",
                "label": {
                  "en": "Radiation",
                  "es": "Radiación",
                  "fr": "Radiation"
                }
              },
              {
                "value": "unstableStructure",
                "label": {
                  "en": "Unstable structure",
                  "es": "Estructura inestable",
                  "fr": "Structure instable"
                }
              },
              {
                "value": "fallingDebris",
                "label": {
                  "en": "Falling debris",
                  "es": "Caída de escombros",
                  "fr": "Chute de débris"
                }
              },
              {
                "value": "animals",
                "label": {
                  "en": "Animals",
                  "es": "Animales",
                  "fr": "Animaux"
                }
              }
            ]
          },
          {
            "key": "hazardNotes",
            "type": "text",
            "label": {
              "en": "Risks and other information",
              "es": "Riesgos y otra información",
              "fr": "Risques et autres informations"
            },
            "paperFormCode": "F16",
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "team",
        "title": {
          "en": "Team",
          "es": "Equipo",
          "fr": "Équipe"
        },
        "fields": [
          {
            "key": "teamIdLabel",
            "type": "text",
            "label": {
              "en": "Team ID",
              "es": "ID del equipo",
              "fr": "ID de l’équipe"
            },
            "paperFormCode": "F1",
            "required": true,
            "helpText": {
              "en": "For example NZL01 or CA-TF1.",
              "es": "Por ejemplo, NZL01 o CA-TF1.",
              "fr": "Par exemple NZL01 ou CA-TF1."
            },
            "maxLength": 20
          },
          {
            "key": "assessedAt",
            "type": "datetime",
            "label": {
              "en": "Time of assessment",
              "es": "Hora de la evaluación",
              "fr": "Heure de l’évaluation"
            },
            "paperFormCode": "F2, F3",
            "required": true,
            "defaultsToNow": true
          },
          {
            "key": "authorName",
            "type": "text",
            "label": {
              "en": "Completed by",
              "es": "Completado por",
              "fr": "Rempli par"
            },
            "maxLength": 200
          },
          {
            "key": "authorTitle",
            "type": "text",
            "label": {
              "en": "Title or position",
              "es": "Cargo o función",
              "fr": "Titre ou fonction"
            },
            "maxLength": 200
          },
          {
            "key": "source",
            "type": "select",
            "label": {
              "en": "Source of the information",
              "es": "Origen de la información",
              "fr": "Source de l’information"
            },
            "defaultValue": "observed",
            "options": [
              {
                "value": "observed",
                "label": {
                  "en": "Observed",
                  "es": "Observado",
                  "fr": "Constaté"
                }
              },
              {
                "value": "radio",
                "label": {
                  "en": "By radio",
                  "es": "Por radio",
                  "fr": "Par radio"
                }
              },
              {
                "value": "paper",
                "label": {
                  "en": "From paper",
                  "es": "En papel",
                  "fr": "Sur papier"
                }
              }
            ]
          }
        ]
      }
    ]
  },
  {
    "id": "victim-extrication",
    "version": 1,
    "name": {
      "en": "Victim Extrication",
      "es": "Extracción de víctima",
      "fr": "Dégagement de victime"
    },
    "description": {
      "en": "Record one person brought out, live or deceased.",
      "es": "Registre a una persona extraída, viva o fallecida.",
      "fr": "Enregistrez une personne dégagée, vivante ou décédée."
    },
    "sections": [
      {
        "key": "worksite",
        "title": {
          "en": "Worksite",
          "es": "Sitio",
          "fr": "Chantier"
        },
        "fields": [
          {
            "key": "worksiteId",
            "type": "text",
            "label": {
              "en": "Worksite ID",
              "es": "ID del sitio de trabajo",
              "fr": "ID du chantier"
            },
            "paperFormCode": "E1",
            "required": true,
            "helpText": {
              "en": "For example NED01-0056. Any format is accepted.",
              "es": "Por ejemplo, NED01-0056. Se acepta cualquier formato.",
              "fr": "Par exemple NED01-0056. Tout format est accepté."
            },
            "maxLength": 60
          },
          {
            "key": "sector",
            "type": "text",
            "label": {
              "en": "Sector",
              "es": "Sector",
              "fr": "Secteur"
            },
            "paperFormCode": "E1",
            "maxLength": 20
          },
          {
            "key": "position",
            "type": "position",
            "label": {
              "en": "Victim’s position",
              "es": "Posición de la víctima",
              "fr": "Position de la victime"
            },
            "paperFormCode": "E2",
            "required": true
          },
          {
            "key": "address",
            "type": "text",
            "label": {
              "en": "Address or local name",
              "es": "Dirección o nombre local",
              "fr": "Adresse ou nom local"
            },
            "paperFormCode": "E3",
            "maxLength": 200,
            "behavior": "addressLookup"
          }
        ]
      },
      {
        "key": "victim",
        "title": {
          "en": "Victim",
          "es": "Víctima",
          "fr": "Victime"
        },
        "fields": [
          {
            "key": "victimNumber",
            "type": "number",
            "label": {
              "en": "Victim number",
              "es": "Número de víctima",
              "fr": "Numéro de la victime"
            },
            "paperFormCode": "V1",
            "required": true,
            "helpText": {
              "en": "Counted from 1 at each worksite.",
              "es": "Se cuenta desde 1 en cada sitio.",
              "fr": "À partir de 1 sur chaque chantier."
            },
            "min": 1,
            "max": 9999,
            "isInteger": true,
            "behavior": "nextVictimNumber"
          },
          {
            "key": "condition",
            "type": "select",
            "label": {
              "en": "Condition",
              "es": "Estado",
              "fr": "État"
            },
            "paperFormCode": "V9",
            "required": true,
            "options": [
              {
                "value": "live",
                "label": {
                  "en": "Live",
                  "es": "Con vida",
                  "fr": "Vivante"
                }
              },
              {
                "value": "deceased",
                "label": {
                  "en": "Deceased",
                  "es": "Fallecida",
                  "fr": "Décédée"
                }
              }
            ]
          },
          {
            "key": "injuries",
            "type": "select",
            "label": {
              "en": "Injuries",
              "es": "Lesiones",
              "fr": "Blessures"
            },
            "paperFormCode": "V10",
            "required": true,
            "visibleWhen": {
              "field": "condition",
              "equals": "live"
            },
            "options": [
              {
                "value": "none",
                "label": {
                  "en": "None",
                  "es": "Ninguna",
                  "fr": "Aucune"
                }
              },
              {
                "value": "stable",
                "label": {
                  "en": "Stable",
                  "es": "Estable",
                  "fr": "Stable"
                }
              },
              {
                "value": "critical",
                "label": {
                  "en": "Critical",
                  "es": "Crítica",
                  "fr": "Critique"
                }
              }
            ]
          },
          {
            "key": "isIdentityRequested",
            "type": "boolean",
            "label": {
              "en": "The authorities asked for identity details",
              "es": "Las autoridades pidieron datos de identidad",
              "fr": "Les autorités ont demandé l’identité"
            },
            "paperFormCode": "V4"
          },
          {
            "key": "victimName",
            "type": "text",
            "label": {
              "en": "Name",
              "es": "Nombre",
              "fr": "Nom"
            },
            "paperFormCode": "V4",
            "maxLength": 200,
            "sensitive": true,
            "visibleWhen": {
              "field": "isIdentityRequested",
              "equals": true
            }
          },
          {
            "key": "victimNationality",
            "type": "text",
            "label": {
              "en": "Nationality",
              "es": "Nacionalidad",
              "fr": "Nationalité"
            },
            "paperFormCode": "V4",
            "maxLength": 60,
            "sensitive": true,
            "visibleWhen": {
              "field": "isIdentityRequested",
              "equals": true
            }
          },
          {
            "key": "victimGender",
            "type": "text",
            "label": {
              "en": "Gender",
              "es": "Género",
              "fr": "Genre"
            },
            "paperFormCode": "V4",
            "maxLength": 60,
            "sensitive": true,
            "visibleWhen": {
              "field": "isIdentityRequested",
              "equals": true
            }
          },
          {
            "key": "victimAge",
            "type": "text",
            "label": {
              "en": "Age",
              "es": "Edad",
              "fr": "Âge"
            },
            "paperFormCode": "V4",
            "maxLength": 60,
            "sensitive": true,
            "visibleWhen": {
              "field": "isIdentityRequested",
              "equals": true
            }
          }
        ]
      },
      {
        "key": "extrication",
        "title": {
          "en": "Extrication",
          "es": "Extracción",
          "fr": "Dégagement"
        },
        "fields": [
          {
            "key": "extricatedAt",
            "type": "datetime",
            "label": {
              "en": "Time of extrication",
              "es": "Hora de la extracción",
              "fr": "Heure du dégagement"
            },
            "paperFormCode": "V2, V3",
            "required": true,
            "defaultsToNow": true
          },
          {
            "key": "workNeeded",
            "type": "select",
            "label": {
              "en": "Work needed",
              "es": "Trabajo necesario",
              "fr": "Travail nécessaire"
            },
            "paperFormCode": "V7",
            "required": true,
            "options": [
              {
                "value": "assistOnly",
                "label": {
                  "en": "Assist only",
                  "es": "Solo asistencia",
                  "fr": "Simple assistance"
                }
              },
              {
                "value": "lightDebrisRemoval",
                "label": {
                  "en": "Light debris removal",
                  "es": "Retiro de escombros ligeros",
                  "fr": "Déblaiement léger"
                }
              },
              {
                "value": "asr3",
                "label": {
                  "en": "ASR 3: rapid search and rescue",
                  "es": "ASR 3: búsqueda y rescate rápidos",
                  "fr": "ASR 3 : recherche et sauvetage rapides"
                }
              },
              {
                "value": "asr4",
                "label": {
                  "en": "ASR 4: full search and rescue",
                  "es": "ASR 4: búsqueda y rescate completos",
                  "fr": "ASR 4 : recherche et sauvetage complets"
                }
              },
              {
                "value": "asr5",
                "label": {
                  "en": "ASR 5: total coverage search and recovery",
                  "es": "ASR 5: búsqueda y recuperación de cobertura total",
                  "fr": "ASR 5 : recherche exhaustive et récupération"
                }
              }
            ]
          },
          {
            "key": "durationMinutes",
            "type": "number",
            "label": {
              "en": "Time taken",
              "es": "Tiempo empleado",
              "fr": "Temps passé"
            },
            "paperFormCode": "V8",
            "min": 0,
            "max": 14400,
            "isInteger": true,
            "behavior": "duration"
          },
          {
            "key": "floorLevel",
            "type": "text",
            "label": {
              "en": "Floor level",
              "es": "Piso",
              "fr": "Niveau"
            },
            "paperFormCode": "V5",
            "maxLength": 60
          },
          {
            "key": "positionInStructure",
            "type": "text",
            "label": {
              "en": "Position in the structure",
              "es": "Ubicación en la estructura",
              "fr": "Emplacement dans la structure"
            },
            "paperFormCode": "V6",
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "handover",
        "title": {
          "en": "Handover",
          "es": "Entrega",
          "fr": "Remise"
        },
        "fields": [
          {
            "key": "handedOverTo",
            "type": "select",
            "label": {
              "en": "Handed over to",
              "es": "Entregada a",
              "fr": "Remise à"
            },
            "paperFormCode": "V11",
            "required": true,
            "options": [
              {
                "value": "localsOrFamily",
                "label": {
                  "en": "Locals or family",
                  "es": "Vecinos o familia",
                  "fr": "Habitants ou famille"
                }
              },
              {
                "value": "ambulance",
                "label": {
                  "en": "Ambulance",
                  "es": "Ambulancia",
                  "fr": "Ambulance"
                }
              },
              {
                "value": "medicalTeam",
                "label": {
                  "en": "Medical team",
                  "es": "Equipo médico",
                  "fr": "Équipe médicale"
                }
              },
              {
                "value": "fieldHospital",
                "label": {
                  "en": "Field hospital",
                  "es": "Hospital de campaña",
                  "fr": "Hôpital de campagne"
                }
              },
              {
                "value": "helicopter",
                "label": {
                  "en": "Helicopter",
                  "es": "Helicóptero",
                  "fr": "Hélicoptère"
                }
              },
              {
                "value": "hospital",
                "label": {
                  "en": "Hospital",
                  "es": "Hospital",
                  "fr": "Hôpital"
                }
              },
              {
                "value": "mortuary",
                "label": {
                  "en": "Mortuary",
                  "es": "Morgue",
                  "fr": "Morgue"
                }
              },
              {
                "value": "other",
                "label": {
                  "en": "Other",
                  "es": "Otro",
                  "fr": "Autre"
                }
              }
            ]
          },
          {
            "key": "handedOverToOther",
            "type": "text",
            "label": {
              "en": "Other recipient",
              "es": "Otro receptor",
              "fr": "Autre destinataire"
            },
            "paperFormCode": "V11",
            "maxLength": 200,
            "visibleWhen": {
              "field": "handedOverTo",
              "equals": "other"
            }
          },
          {
            "key": "recipientContact",
            "type": "text",
            "label": {
              "en": "Recipient’s name and contact",
              "es": "Nombre y contacto del receptor",
              "fr": "Nom et coordonnées du destinataire"
            },
            "paperFormCode": "V12",
            "maxLength": 200,
            "sensitive": true
          },
          {
            "key": "otherInformation",
            "type": "text",
            "label": {
              "en": "Other information",
              "es": "Otra información",
              "fr": "Autres informations"
            },
            "paperFormCode": "V13",
            "helpText": {
              "en": "The whole team reads this. Leave out victims’ names.",
              "es": "Todo el equipo lee esto. No incluya nombres de víctimas.",
              "fr": "Toute l’équipe lit ce texte. N’indiquez pas le nom des victimes."
            },
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "team",
        "title": {
          "en": "Team",
          "es": "Equipo",
          "fr": "Équipe"
        },
        "fields": [
          {
            "key": "teamIdLabel",
            "type": "text",
            "label": {
              "en": "Team ID",
              "es": "ID del equipo",
              "fr": "ID de l’équipe"
            },
            "paperFormCode": "G3",
            "required": true,
            "helpText": {
              "en": "For example NZL01 or CA-TF1.",
              "es": "Por ejemplo, NZL01 o CA-TF1.",
              "fr": "Par exemple NZL01 ou CA-TF1."
            },
            "maxLength": 20
          },
          {
            "key": "authorName",
            "type": "text",
            "label": {
              "en": "Completed by",
              "es": "Completado por",
              "fr": "Rempli par"
            },
            "maxLength": 200
          },
          {
            "key": "authorTitle",
            "type": "text",
            "label": {
              "en": "Title or position",
              "es": "Cargo o función",
              "fr": "Titre ou fonction"
            },
            "maxLength": 200
          },
          {
            "key": "source",
            "type": "select",
            "label": {
              "en": "Source of the information",
              "es": "Origen de la información",
              "fr": "Source de l’information"
            },
            "defaultValue": "observed",
            "options": [
              {
                "value": "observed",
                "label": {
                  "en": "Observed",
                  "es": "Observado",
                  "fr": "Constaté"
                }
              },
              {
                "value": "radio",
                "label": {
                  "en": "By radio",
                  "es": "Por radio",
                  "fr": "Par radio"
                }
              },
              {
                "value": "paper",
                "label": {
                  "en": "From paper",
                  "es": "En papel",
                  "fr": "Sur papier"
                }
              }
            ]
          }
        ]
      }
    ]
  },
  {
    "id": "worksite-report",
    "version": 1,
    "name": {
      "en": "Worksite Report",
      "es": "Informe del sitio",
      "fr": "Rapport de chantier"
    },
    "description": {
      "en": "Report progress, hazards and needs at a worksite.",
      "es": "Informe del avance, los peligros y las necesidades de un sitio.",
      "fr": "Rendez compte de l’avancement, des dangers et des besoins d’un chantier."
    },
    "sections": [
      {
        "key": "worksite",
        "title": {
          "en": "Worksite",
          "es": "Sitio",
          "fr": "Chantier"
        },
        "fields": [
          {
            "key": "worksiteId",
            "type": "text",
            "label": {
              "en": "Worksite ID",
              "es": "ID del sitio de trabajo",
              "fr": "ID du chantier"
            },
            "paperFormCode": "E1",
            "required": true,
            "helpText": {
              "en": "For example NED01-0056. Any format is accepted.",
              "es": "Por ejemplo, NED01-0056. Se acepta cualquier formato.",
              "fr": "Par exemple NED01-0056. Tout format est accepté."
            },
            "maxLength": 60
          },
          {
            "key": "sector",
            "type": "text",
            "label": {
              "en": "Sector",
              "es": "Sector",
              "fr": "Secteur"
            },
            "paperFormCode": "E1",
            "maxLength": 20
          },
          {
            "key": "position",
            "type": "position",
            "label": {
              "en": "Position",
              "es": "Posición",
              "fr": "Position"
            },
            "paperFormCode": "E2",
            "required": true,
            "helpText": {
              "en": "Take it at the worksite marking.",
              "es": "Tómela junto a la marca del sitio.",
              "fr": "Relevez-la au marquage du chantier."
            }
          },
          {
            "key": "address",
            "type": "text",
            "label": {
              "en": "Address or local name",
              "es": "Dirección o nombre local",
              "fr": "Adresse ou nom local"
            },
            "paperFormCode": "E3",
            "maxLength": 200,
            "behavior": "addressLookup"
          },
          {
            "key": "boundaryDescription",
            "type": "text",
            "label": {
              "en": "Worksite boundary",
              "es": "Límites del sitio",
              "fr": "Limites du chantier"
            },
            "paperFormCode": "E4",
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "period",
        "title": {
          "en": "Period",
          "es": "Periodo",
          "fr": "Période"
        },
        "fields": [
          {
            "key": "reportNumber",
            "type": "number",
            "label": {
              "en": "Report number",
              "es": "Número de informe",
              "fr": "Numéro du rapport"
            },
            "paperFormCode": "G11",
            "min": 1,
            "max": 9999,
            "isInteger": true,
            "behavior": "nextReportNumber"
          },
          {
            "key": "periodStartedAt",
            "type": "datetime",
            "label": {
              "en": "Reporting period start",
              "es": "Inicio del periodo",
              "fr": "Début de la période"
            },
            "paperFormCode": "G1, G2",
            "required": true,
            "defaultsToNow": true
          },
          {
            "key": "periodDurationHours",
            "type": "number",
            "label": {
              "en": "Period duration",
              "es": "Duración del periodo",
              "fr": "Durée de la période"
            },
            "paperFormCode": "G3",
            "min": 0,
            "max": 240,
            "unit": "h"
          },
          {
            "key": "reportedAt",
            "type": "datetime",
            "label": {
              "en": "Time of this report",
              "es": "Hora de este informe",
              "fr": "Heure de ce rapport"
            },
            "required": true,
            "helpText": {
              "en": "The counts in this report are as of this time.",
              "es": "Las cifras de este informe corresponden a esta hora.",
              "fr": "Les chiffres de ce rapport valent pour cette heure."
            },
            "defaultsToNow": true
          }
        ]
      },
      {
        "key": "situation",
        "title": {
          "en": "Situation",
          "es": "Situación",
          "fr": "Situation"
        },
        "fields": [
          {
            "key": "asrLevel",
            "type": "select",
            "label": {
              "en": "ASR level under way",
              "es": "Nivel ASR en curso",
              "fr": "Niveau ASR en cours"
            },
            "paperFormCode": "G6",
            "required": true,
            "options": [
              {
                "value": "asr3",
                "label": {
                  "en": "ASR 3: rapid search and rescue",
                  "es": "ASR 3: búsqueda y rescate rápidos",
                  "fr": "ASR 3 : recherche et sauvetage rapides"
                }
              },
              {
                "value": "asr4",
                "label": {
                  "en": "ASR 4: full search and rescue",
                  "es": "ASR 4: búsqueda y rescate completos",
                  "fr": "ASR 4 : recherche et sauvetage complets"
                }
              },
              {
                "value": "asr5",
                "label": {
                  "en": "ASR 5: total coverage search and recovery",
                  "es": "ASR 5: búsqueda y recuperación de cobertura total",
                  "fr": "ASR 5 : recherche exhaustive et récupération"
                }
              }
            ]
          },
          {
            "key": "liveContactCount",
            "type": "number",
            "label": {
              "en": "Live contacts or rescues in progress",
              "es": "Contactos con vida o rescates en curso",
              "fr": "Contacts vivants ou sauvetages en cours"
            },
            "paperFormCode": "G14",
            "min": 0,
            "max": 9999,
            "isInteger": true
          },
          {
            "key": "missingCount",
            "type": "number",
            "label": {
              "en": "Persons still missing",
              "es": "Personas aún desaparecidas",
              "fr": "Personnes toujours disparues"
            },
            "paperFormCode": "G13",
            "min": 0,
            "max": 9999,
            "isInteger": true
          },
          {
            "key": "ongoingHazards",
            "type": "text",
            "label": {
              "en": "Ongoing hazards",
              "es": "Peligros persistentes",
              "fr": "Dangers persistants"
            },
            "paperFormCode": "G9",
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "otherActivities",
            "type": "text",
            "label": {
              "en": "Other activities",
              "es": "Otras actividades",
              "fr": "Autres activités"
            },
            "paperFormCode": "G7",
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "releasableResources",
            "type": "text",
            "label": {
              "en": "Resources that can be released",
              "es": "Recursos que pueden liberarse",
              "fr": "Moyens pouvant être libérés"
            },
            "paperFormCode": "G8",
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "worksiteContacts",
            "type": "text",
            "label": {
              "en": "Worksite contacts",
              "es": "Contactos en el sitio",
              "fr": "Contacts sur le chantier"
            },
            "paperFormCode": "G10",
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "plan",
        "title": {
          "en": "Plan",
          "es": "Plan",
          "fr": "Suite"
        },
        "fields": [
          {
            "key": "isAssignmentComplete",
            "type": "boolean",
            "label": {
              "en": "Assignment at this worksite complete?",
              "es": "¿Asignación en este sitio terminada?",
              "fr": "Mission terminée sur ce chantier ?"
            },
            "paperFormCode": "G12",
            "required": true,
            "behavior": "assignmentComplete"
          },
          {
            "key": "isFurtherWorkRequired",
            "type": "boolean",
            "label": {
              "en": "Further work required?",
              "es": "¿Se requiere más trabajo?",
              "fr": "D’autres travaux sont-ils nécessaires ?"
            },
            "required": true,
            "helpText": {
              "en": "Answering No closes the worksite for every team.",
              "es": "Si responde No, el sitio se cierra para todos los equipos.",
              "fr": "Répondre Non ferme le chantier pour toutes les équipes."
            },
            "behavior": "furtherWork",
            "visibleWhen": {
              "field": "isAssignmentComplete",
              "equals": true
            }
          },
          {
            "key": "estimatedCompletionAt",
            "type": "datetime",
            "label": {
              "en": "Estimated completion",
              "es": "Finalización estimada",
              "fr": "Fin estimée"
            },
            "paperFormCode": "G18, G19",
            "afterField": "periodStartedAt",
            "visibleWhen": {
              "field": "isAssignmentComplete",
              "equals": false
            }
          },
          {
            "key": "extricationFormsSubmitted",
            "type": "select",
            "label": {
              "en": "All extrication forms submitted?",
              "es": "¿Se enviaron todos los formularios de extracción?",
              "fr": "Toutes les fiches de dégagement sont-elles envoyées ?"
            },
            "paperFormCode": "G15",
            "options": [
              {
                "value": "yes",
                "label": {
                  "en": "Yes",
                  "es": "Sí",
                  "fr": "Oui"
                }
              },
              {
                "value": "no",
                "label": {
                  "en": "No",
                  "es": "No",
                  "fr": "Non"
                }
              },
              {
                "value": "notApplicable",
                "label": {
                  "en": "Not applicable",
                  "es": "No aplica",
                  "fr": "Sans objet"
                }
              }
            ]
          },
          {
            "key": "nextPeriodPlan",
            "type": "text",
            "label": {
              "en": "Plan for the next period",
              "es": "Plan para el próximo periodo",
              "fr": "Plan pour la prochaine période"
            },
            "paperFormCode": "G16",
            "maxLength": 4000,
            "isMultiline": true
          },
          {
            "key": "logisticalNeeds",
            "type": "text",
            "label": {
              "en": "Logistical needs and other information",
              "es": "Necesidades logísticas y otra información",
              "fr": "Besoins logistiques et autres informations"
            },
            "paperFormCode": "G17",
            "helpText": {
              "en": "Include known bodies at the worksite.",
              "es": "Incluya los cuerpos localizados en el sitio.",
              "fr": "Indiquez les corps repérés sur le chantier."
            },
            "maxLength": 4000,
            "isMultiline": true
          }
        ]
      },
      {
        "key": "team",
        "title": {
          "en": "Team",
          "es": "Equipo",
          "fr": "Équipe"
        },
        "fields": [
          {
            "key": "teamIdLabel",
            "type": "text",
            "label": {
              "en": "Team ID",
              "es": "ID del equipo",
              "fr": "ID de l’équipe"
            },
            "paperFormCode": "G4",
            "required": true,
            "helpText": {
              "en": "For example NZL01 or CA-TF1.",
              "es": "Por ejemplo, NZL01 o CA-TF1.",
              "fr": "Par exemple NZL01 ou CA-TF1."
            },
            "maxLength": 20
          },
          {
            "key": "secondTeamIdLabel",
            "type": "text",
            "label": {
              "en": "Second Team ID",
              "es": "ID del segundo equipo",
              "fr": "ID de la seconde équipe"
            },
            "paperFormCode": "G5",
            "maxLength": 20
          },
          {
            "key": "authorName",
            "type": "text",
            "label": {
              "en": "Completed by",
              "es": "Completado por",
              "fr": "Rempli par"
            },
            "maxLength": 200
          },
          {
            "key": "authorTitle",
            "type": "text",
            "label": {
              "en": "Title or position",
              "es": "Cargo o función",
              "fr": "Titre ou fonction"
            },
            "maxLength": 200
          },
          {
            "key": "source",
            "type": "select",
            "label": {
              "en": "Source of the information",
              "es": "Origen de la información",
              "fr": "Source de l’information"
            },
            "defaultValue": "observed",
            "options": [
              {
                "value": "observed",
                "label": {
                  "en": "Observed",
                  "es": "Observado",
                  "fr": "Constaté"
                }
              },
              {
                "value": "radio",
                "label": {
                  "en": "By radio",
                  "es": "Por radio",
                  "fr": "Par radio"
                }
              },
              {
                "value": "paper",
                "label": {
                  "en": "From paper",
                  "es": "En papel",
                  "fr": "Sur papier"
                }
              }
            ]
          }
        ]
      }
    ]
  }
] as const;
